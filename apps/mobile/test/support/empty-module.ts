// Replaces the imports that `moduleNameMapper` lists in jest.config.js.
export {};
