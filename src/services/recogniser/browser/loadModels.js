import { DetectionService, RecognitionService } from 'paddleocr';
import { fetchSameOrigin } from './fetchSameOrigin';

// Filled by scripts/copyWebAssets.js.
const ASSET_PATH = '/ocr/';

const DETECTION_OPTIONS = { channelOrder: 'bgr', limitType: 'resize_long', boxScoreThreshold: 0.5 };
// imageWidth is the width that a crop is padded to. The default of 320 wastes time on short cells.
const RECOGNITION_OPTIONS = { channelOrder: 'bgr', imageWidth: 96 };

/** Metro cannot bundle onnxruntime-web, so its script build is loaded at run time. */
function loadRuntime() {
  self.importScripts(`${ASSET_PATH}ort.wasm.min.js`);
  const { ort } = self;
  ort.env.wasm.wasmPaths = new URL(ASSET_PATH, self.location.origin).href;
  // More threads need cross-origin isolation, which a plain static host does not provide.
  ort.env.wasm.numThreads = 1;
  return ort;
}

async function loadSession(ort, fileName) {
  const response = await fetchSameOrigin(`${ASSET_PATH}${fileName}`);
  return ort.InferenceSession.create(await response.arrayBuffer());
}

async function loadDictionary() {
  const response = await fetchSameOrigin(`${ASSET_PATH}ppocr_keys_v1.txt`);
  // The model's last class is the space, which the file omits.
  return [...(await response.text()).split('\n'), ' '];
}

export async function loadModels() {
  const ort = loadRuntime();
  const [detectionSession, recognitionSession, charactersDictionary] = await Promise.all([
    loadSession(ort, 'ch_PP-OCRv4_det_infer.onnx'),
    loadSession(ort, 'ch_PP-OCRv4_rec_infer.onnx'),
    loadDictionary(),
  ]);
  return {
    detection: new DetectionService(ort, detectionSession, DETECTION_OPTIONS),
    recognition: new RecognitionService(ort, recognitionSession, {
      ...RECOGNITION_OPTIONS,
      charactersDictionary,
    }),
  };
}
