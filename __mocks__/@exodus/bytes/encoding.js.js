/* global jest */

// The library takes a global Buffer to mean that TextDecoder is Node's. Under jest-expo it is
// Expo's, which reads only UTF-8, so the real library is loaded as on a phone: without Buffer.
// Jest drops one extension from this file's name to get the module that it replaces.
const { Buffer } = globalThis;
if (globalThis.expo) globalThis.Buffer = undefined;
jest.isolateModules(() => {
  module.exports = jest.requireActual('@exodus/bytes/encoding.js');
});
globalThis.Buffer = Buffer;
