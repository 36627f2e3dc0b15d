import type {AiProvider} from './settings';

interface AiProviderDetails {
  /** The service's name, as its keys are labelled. */
  name: string;
  company: string;
  keyPageUrl: string;
  /** What the company may do with a question, for the consent text. */
  dataUse: string;
}

export const AI_PROVIDER_DETAILS: Record<AiProvider, AiProviderDetails> = {
  primary: {
    name: 'Groq',
    company: 'Groq',
    keyPageUrl: 'https://console.groq.com/keys',
    dataUse: "Groq says that it doesn't train on them.",
  },
  alternate: {
    name: 'Gemini',
    company: 'Google',
    keyPageUrl: 'https://aistudio.google.com/apikey',
    dataUse: 'Google may train on them and have people read them.',
  },
};
