// Removes work that jest and React's development build repeat for every element. No test reads it.

// React Native's preset wraps this in `jest.fn`, which would store each of React's calls.
performance.now = Date.now;

jest.mock('react-native', () => {
  // The preset renders these same host components, but wraps each one in a class component.
  const exportsByName = new Map<string | symbol, unknown>([
    ['Text', 'Text'],
    ['View', 'View'],
  ]);
  // Each of the other exports is a getter that calls `require`, which is slow in jest.
  return new Proxy(jest.requireActual('react-native'), {
    get(reactNative, name) {
      if (!exportsByName.has(name)) exportsByName.set(name, reactNative[name]);
      return exportsByName.get(name);
    },
  });
});

/** React captures a stack for each new element, and reads it only for `captureOwnerStack`. */
function disableStackCapture(createElement: (...args: unknown[]) => unknown) {
  return (...args: unknown[]) => {
    const { stackTraceLimit } = Error;
    Error.stackTraceLimit = 0;
    try {
      return createElement(...args);
    } finally {
      Error.stackTraceLimit = stackTraceLimit;
    }
  };
}

jest.mock('react', () => {
  const react = jest.requireActual('react');
  return { ...react, createElement: disableStackCapture(react.createElement) };
});
jest.mock('react/jsx-runtime', () => {
  const { Fragment, jsx, jsxs } = jest.requireActual('react/jsx-runtime');
  return { Fragment, jsx: disableStackCapture(jsx), jsxs: disableStackCapture(jsxs) };
});
