import { jest } from '@jest/globals';

// Metro makes this file. What it does is tried in the browser tests.
jest.mock('../../../pdfViewer/dist/script', () => '', { virtual: true });

/** A plain view that keeps its props, and whose ref has these methods. */
function mockView(methods: object) {
  const { createElement, useImperativeHandle } = require('react');
  function NativeView({ ref, ...props }: { ref: unknown }) {
    useImperativeHandle(ref, () => methods);
    return createElement('View', props);
  }
  return Object.assign(NativeView, methods);
}

jest.mock('react-native-webview', () => ({ WebView: mockView({ postMessage: jest.fn() }) }));
jest.mock('react-native-video', () =>
  mockView({ seek: jest.fn(), pause: jest.fn(), resume: jest.fn() }),
);
