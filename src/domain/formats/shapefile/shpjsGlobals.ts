// The CommonJS build of shpjs reads `self` while it loads. Browsers and React Native define it; Node does not.
if (!('self' in globalThis)) {
  Object.assign(globalThis, { self: globalThis });
}

export {};
