const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// Skia's WebAssembly build lets tests draw real images. It loads inside the test
// sandbox, because its `instanceof` checks fail on arrays from another realm.
module.exports = async function loadCanvasKit() {
  global.CanvasKit = await initializeCanvasKit();
};
