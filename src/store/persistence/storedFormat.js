export const FORMAT_VERSION = 1;

export function encodeState(state) {
  return JSON.stringify({ version: FORMAT_VERSION, state });
}

function parseEntries(text, layout) {
  try {
    const { version, state } = JSON.parse(text);
    return version === FORMAT_VERSION ? layout.toEntries(state) : null;
  } catch {
    return null;
  }
}

/** Returns the valid entries of `text` as `state`. `isCorrupt` says that `text` holds something that `state` lacks. */
export function decodeState(text, layout) {
  const entries = text === null ? [] : parseEntries(text, layout);
  const validEntries = [...new Map((entries ?? []).filter(layout.isValidEntry))];
  return { state: layout.fromEntries(validEntries), isCorrupt: validEntries.length !== entries?.length };
}
