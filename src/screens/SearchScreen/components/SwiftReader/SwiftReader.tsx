export function SwiftReader(_props: {query: string}): null {
  return null;
}
