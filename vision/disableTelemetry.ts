/**
 * By default ONNX Runtime stores a device identifier and sends usage events to Microsoft. Import this file
 * before the first session, and on the main thread: native code does not see a worker's copy of the environment.
 */
process.env.ORT_DISABLE_TELEMETRY = '1';
