// Babel turns `import.meta` into this, which Expo defines only on the page.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: location.href } });
