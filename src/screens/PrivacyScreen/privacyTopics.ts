import MapGlyph from 'lucide-react-native/icons/map';
import Navigation from 'lucide-react-native/icons/navigation';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrainFront from 'lucide-react-native/icons/train-front';

import {MAX_HISTORY_MESSAGE_COUNT} from '@/api/ai/prompt';
import type {IconGlyph} from '@/components/Icon';
import {AI_PROVIDER_DETAILS} from '@/models/aiProvider';

export interface PrivacyTopic {
  glyph: IconGlyph;
  title: string;
  text: string;
}

const {primary, alternate} = AI_PROVIDER_DETAILS;

export const LOCAL_TOPICS: PrivacyTopic[] = [
  {
    glyph: Navigation,
    title: 'Your location',
    text: "Nearby reads your approximate location to work out distances. It's never saved or uploaded.",
  },
  {
    glyph: Smartphone,
    title: 'What you save',
    text: "Favourites, settings, stations and conversations are stored on this phone and left out of its backups. Your AI key is in the phone's secure storage. Searches never leave the phone.",
  },
];

export const SENT_TOPICS: PrivacyTopic[] = [
  {
    glyph: TrainFront,
    title: 'Stations',
    text: "When you load a city's stations, an Overpass server, which holds OpenStreetMap's data, receives that city's centre and the app's name and version. It never receives your location.",
  },
  {
    glyph: Sparkles,
    title: 'AI guide',
    text: `Nothing is sent until you save a key, which sends a test message. Your provider, ${primary.name} or ${alternate.company}'s ${alternate.name}, then receives your key and each question, with up to ${MAX_HISTORY_MESSAGE_COUNT} earlier messages and the name and country of any city you attach. ${primary.dataUse} ${alternate.dataUse}`,
  },
  {
    glyph: MapGlyph,
    title: 'Map',
    text: "The world view is built into the app. When you zoom in to Google's map, Google receives the area you're looking at. Its map software also collects crash, performance and interaction data, with device identifiers.",
  },
  {
    glyph: Share,
    title: 'Other apps',
    text: 'When you call, share, or open an address or link, the other app receives just that number, text, address or link.',
  },
];
