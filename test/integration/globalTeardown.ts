export default function tearDownBackend() {
  globalThis.stopBackend();
}
