/** Creates every ONNX Runtime session: single-threaded, and without telemetry. */
import './disableTelemetry';
import { InferenceSession } from 'onnxruntime-node';

export function createSession(model: Uint8Array): Promise<InferenceSession> {
  return InferenceSession.create(model, {
    intraOpNumThreads: 1,
    // A memory pattern is cached per input shape, and the shapes vary with the photo.
    enableMemPattern: false,
  });
}
