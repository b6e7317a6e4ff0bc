import { applyDiff, diffStates } from './changes';
import { decodeState, encodeState } from './storedFormat';

/**
 * Keeps one store's state and its storage `key` equal.
 *
 * Every write is preceded by a read. So text that could not be read is never overwritten, corrupt text is first
 * copied to a backup key, and changes made by another browser tab are merged instead of erased.
 * `onMerge(state)` is called when a read changed the state.
 */
export function createSynchroniser({ key, layout, storage, storageStatus, onMerge }) {
  const { setFailure, reportCorruption } = storageStatus.getState();
  let stored;
  let localState;
  let queue = Promise.resolve();

  function resetState() {
    stored = { text: null, ...decodeState(null, layout) };
    localState = stored.state;
    return localState;
  }

  async function readAndMerge() {
    const text = await storage.load(key);
    if (text === stored.text) return;
    const localDiff = diffStates(stored.state, localState, layout);
    stored = { text, ...decodeState(text, layout) };
    localState = applyDiff(stored.state, localDiff, layout);
    if (stored.isCorrupt) reportCorruption();
    onMerge(localState);
  }

  async function writeChanges() {
    if (!stored.isCorrupt && diffStates(stored.state, localState, layout).isEmpty) return;
    if (stored.isCorrupt) await storage.save(`${key}.backup.${Date.now()}`, stored.text);
    const state = localState;
    const text = encodeState(state);
    await storage.save(key, text);
    stored = { text, state, isCorrupt: false };
  }

  async function readThenWrite() {
    try {
      await readAndMerge();
      await writeChanges();
      setFailure(key, null);
    } catch {
      setFailure(key, diffStates(stored.state, localState, layout).isEmpty ? 'read' : 'write');
    }
  }

  function synchroniseState() {
    queue = queue.then(readThenWrite);
    return queue;
  }

  resetState();

  return {
    synchroniseState,
    resetState,
    getState: () => localState,
    saveState(state) {
      if (diffStates(localState, state, layout).isEmpty) return;
      localState = state;
      synchroniseState();
    },
  };
}
