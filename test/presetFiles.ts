export function encodePresetFile(presets) {
  return Buffer.from(
    JSON.stringify({ format: 'focuser-presets', version: 1, presets }),
  );
}
