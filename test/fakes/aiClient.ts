export function createFakeAiClient() {
  return {};
}
