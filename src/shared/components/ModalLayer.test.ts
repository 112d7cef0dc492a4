import { createElement } from 'react';
import { renderToStaticMarkup } from 'react-dom/server';
import { ModalLayer } from './ModalLayer';

/** Models UIKit, where a view controller that is presenting drops any further presentation. */
const mockViewController = {
  isPresenting: false,
  present(content) {
    const shownContent = this.isPresenting ? null : content;
    this.isPresenting = true;
    return shownContent;
  },
};

jest.mock('react-native', () => ({
  Platform: { OS: 'ios' },
  Modal: ({ children }) => mockViewController.present(children),
  ScrollView: { Context: require('react').createContext(null) },
  StyleSheet: { create: styles => styles },
  View: ({ children }) => children,
}));
jest.mock('react-native-screens', () => ({
  FullWindowOverlay: ({ children }) => children,
}));

function renderLayers(...names) {
  return renderToStaticMarkup(
    names.map(name => createElement(ModalLayer, { key: name }, `[${name}]`)),
  );
}

beforeEach(() => {
  mockViewController.isPresenting = false;
});

test('on iOS, a confirmation shows over an open menu', () => {
  expect(renderLayers('menu', 'confirmation')).toBe('[menu][confirmation]');
});

test('on iOS, the share sheet can be presented over an open menu', () => {
  renderLayers('menu');
  expect(mockViewController.present('share sheet')).toBe('share sheet');
});
