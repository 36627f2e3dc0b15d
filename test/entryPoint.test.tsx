import './mockNativeLibraries';

import Clipboard from '@react-native-clipboard/clipboard';
import Geolocation from '@react-native-community/geolocation';
import {render, screen, waitFor} from '@testing-library/react-native';
import {readFileSync} from 'node:fs';
import {AppRegistry, Linking} from 'react-native';
import BootSplash from 'react-native-bootsplash';

import {pressButton} from './renderApp';

let componentName;
let Root;

beforeAll(() => {
  jest
    .spyOn(AppRegistry, 'registerComponent')
    .mockImplementation((name, getComponent) => {
      componentName = name;
      Root = getComponent();
    });
  require('../index');
});

async function launchApp(url = null) {
  jest.useFakeTimers();
  Linking.getInitialURL.mockResolvedValue(url);
  render(<Root />);
  await waitFor(() => expect(BootSplash.hide).toHaveBeenCalled());
}

describe('the phone entry point, in a build without .env', () => {
  it.each([
    'android/app/src/main/java/com/worldcityguide/MainActivity.kt',
    'ios/WorldCityGuide/ReactNativeHost.swift',
  ])('registers the component that %s starts', path => {
    expect(readFileSync(path, 'utf8')).toContain(`"${componentName}"`);
  });

  it('hides the splash screen to show the Map tab', async () => {
    await launchApp();

    expect(screen.getByRole('button', {name: 'Map'})).toBeSelected();
  });

  it('does not use the location at launch', async () => {
    await launchApp();

    expect(Geolocation.requestAuthorization).not.toHaveBeenCalled();
    expect(Geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  it('leads Back from a linked city into the app', async () => {
    await launchApp('worldcityguide://city/paris');

    await pressButton('Back');

    expect(await screen.findByRole('button', {name: 'Map'})).toBeSelected();
  });

  it("copies a code to the phone's clipboard", async () => {
    await launchApp('worldcityguide://city/paris/banks');

    await pressButton('Copy BNPAFRPP');

    expect(Clipboard.setString).toHaveBeenCalledWith('BNPAFRPP');
  });

  it('keeps a favourite when the app is mounted again', async () => {
    await launchApp('worldcityguide://city/tokyo');
    await pressButton('Add Tokyo to favourites');
    screen.unmount();

    await launchApp('worldcityguide://city/tokyo');

    expect(
      await screen.findByRole('button', {name: 'Remove Tokyo from favourites'}),
    ).toBeOnTheScreen();
  });
});
