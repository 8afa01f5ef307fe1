// One chunk for both. Code that two chunks share is loaded before sign-in, and
// these share the video library.
export { default as BareVideoRenderer } from './BareVideoRenderer';
export { default as CorrectionCanvas } from './CorrectionCanvas';
