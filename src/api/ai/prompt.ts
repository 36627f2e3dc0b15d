import type {AiMessage, CityContext} from './AiClient';

const INSTRUCTION =
  'You are the guide in a travel reference app. Answer questions about cities, postal codes, banks, travel plans and local culture. ' +
  'Be brief, answer in the language of the question, and use simple Markdown without HTML or images. ' +
  'Never guess a phone number, address, postal code or bank code: say when you are unsure, and advise checking such details with their source.';

export const MAX_HISTORY_MESSAGE_COUNT = 10;
/** With the instruction and the output limit, stays below the 8,000 tokens a minute of Groq's free tier. */
const MAX_MESSAGE_TOKENS = 5000;
const ASCII_CHARACTERS_PER_TOKEN = 3;

export function createInstruction(cityContext: CityContext | null): string {
  return cityContext
    ? `${INSTRUCTION}\n\nThe questions are about ${cityContext.name}, ${cityContext.country}.`
    : INSTRUCTION;
}

/** Overestimates: a character outside ASCII counts as a whole token. */
function estimateTokenCount(messages: AiMessage[]): number {
  const text = messages.map(message => message.text).join('');
  const asciiCount = text.replace(/[^ -~\n]/g, '').length;
  return asciiCount / ASCII_CHARACTERS_PER_TOKEN + (text.length - asciiCount);
}

/** Returns the question, which is the last of `messages`, after the recent history that fits. The result starts with a user message. */
export function selectRecentMessages(messages: AiMessage[]): AiMessage[] {
  const selected = messages.slice(-(MAX_HISTORY_MESSAGE_COUNT + 1));
  while (
    selected.length > 1 &&
    (selected[0]?.role !== 'user' ||
      estimateTokenCount(selected) > MAX_MESSAGE_TOKENS)
  ) {
    selected.shift();
  }
  return selected;
}
