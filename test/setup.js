import {configure} from '@testing-library/react-native';

// The first render of a screen loads its modules, which is slow on a busy machine.
configure({asyncUtilTimeout: 10_000});

jest.mock('../global.css', () => ({}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);

// Jest has no layout engine. This viewport is tall enough for FlashList to render 120 rows.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const viewport = {x: 0, y: 0, width: 390, height: 12_000};
  return {
    ...jest.requireActual(
      '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
    ),
    measureParentSize: () => viewport,
    measureFirstChildLayout: () => viewport,
    measureItemLayout: () => ({...viewport, height: 100}),
  };
});
