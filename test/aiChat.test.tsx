import {act, screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';

import {AI_FAILURES, AI_FAILURE_MESSAGES} from '@/models/aiFailure';
import * as questionModule from '@/screens/AiChatScreen/components/QuestionMessage';
import * as markdownModule from '@/screens/AiChatScreen/markdown/MarkdownBlocks';

import {
  NO_KEY_PROMPT,
  createServicesWithKey,
  pressButtonTwice,
  sendQuestion,
  typeText,
} from './aiSteps';
import {FAKE_REPLY_TEXT} from './fakes/aiClient';
import {pressButton, pressControl, relaunchApp, renderApp} from './renderApp';

let services;
let client;

beforeEach(() => {
  services = createServicesWithKey();
  client = services.aiClients.primary;
});

/** Opens the chat and asks `question`, which meets `outcome`. Later questions get a reply. */
async function askInNewApp(question, outcome = 'reply') {
  client.setOutcome(outcome);
  await renderApp('ai', services);
  await sendQuestion(question);
  client.setOutcome('reply');
}

function showReply(text, isTruncated = false) {
  client.ask.mockResolvedValue({text, isTruncated});
  return askInNewApp('Where?');
}

function getSendButton() {
  return screen.getByRole('button', {name: 'Send'});
}

describe('asking', () => {
  it('moves the question from the input to the list, above its reply', async () => {
    await askInNewApp('Where?');

    expect(screen.getByText('Where?')).toBeOnTheScreen();
    expect(screen.getByText(FAKE_REPLY_TEXT)).toBeOnTheScreen();
    expect(screen.getByLabelText('Question')).toHaveDisplayValue('');
  });

  it('shows the typing indicator until the reply arrives', async () => {
    await askInNewApp('Where?', 'hang');
    expect(screen.getByLabelText('The guide is typing')).toBeOnTheScreen();

    await act(async () => client.resolvePendingCalls());

    expect(screen.queryByLabelText('The guide is typing')).toBeNull();
  });

  it('sends a suggested question about the attached city', async () => {
    await renderApp('ai?cityId=tokyo', services);

    await pressButton('Plan one day in Tokyo');

    expect(client.ask).toHaveBeenCalledWith(
      [{role: 'user', text: 'Plan one day in Tokyo'}],
      {name: 'Tokyo', country: 'Japan'},
    );
  });

  it('sends no city after its chip is detached', async () => {
    await renderApp('ai?cityId=tokyo', services);
    await pressButton('Detach Tokyo');

    await sendQuestion('Where?');

    expect(client.ask).toHaveBeenCalledWith(expect.anything(), null);
  });

  it('sends once on a double tap of Send', async () => {
    await renderApp('ai', services);
    await typeText('Question', 'Where?');

    await pressButtonTwice('Send');

    expect(client.ask).toHaveBeenCalledTimes(1);
  });

  it('disables Send and shows a banner while offline', async () => {
    await renderApp('ai', services);
    await typeText('Question', 'Where?');

    act(() => services.connectivity.setOnline(false));

    expect(getSendButton()).toBeDisabled();
    expect(screen.getByText(/You're offline/)).toBeOnTheScreen();
  });

  it('counts characters near the limit', async () => {
    await renderApp('ai', services);

    await typeText('Question', 'a'.repeat(2000));

    expect(screen.getByText('2,000 / 2,000')).toBeOnTheScreen();
    expect(getSendButton()).toBeEnabled();
  });

  it('keeps a question over the limit whole and does not send it', async () => {
    const question = 'a'.repeat(2012);

    await askInNewApp(question);

    expect(screen.getByLabelText('Question')).toHaveDisplayValue(question);
    expect(
      screen.getByText('12 characters over the 2,000 limit'),
    ).toBeOnTheScreen();
    expect(client.ask).not.toHaveBeenCalled();
  });
});

describe('a failed question', () => {
  it.each(AI_FAILURES)(
    'stays with a message and Retry after %s',
    async failure => {
      await askInNewApp('Where?', failure);

      expect(screen.getByText('Where?')).toBeOnTheScreen();
      expect(screen.getByText(AI_FAILURE_MESSAGES[failure])).toBeOnTheScreen();
      expect(screen.getByRole('button', {name: 'Retry'})).toBeEnabled();
    },
  );

  it('is sent once more on a double tap of Retry', async () => {
    await askInNewApp('Where?', 'rateLimited');

    await pressButtonTwice('Retry');

    expect(client.ask).toHaveBeenCalledTimes(2);
    expect(
      screen.queryByText('Rate limit reached, try again shortly'),
    ).toBeNull();
  });

  it('is announced to a screen reader', async () => {
    await askInNewApp('Where?', 'hang');

    await act(async () => client.resolvePendingCalls('timeout'));

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'No answer after 30 seconds',
    );
  });

  it('leads to Settings when its key was refused', async () => {
    await askInNewApp('Where?', 'invalidApiKey');

    await pressButton('Open Settings');

    expect(screen.getByRole('heading', {name: 'Settings'})).toBeOnTheScreen();
  });
});

describe('a relaunch during a request', () => {
  beforeEach(async () => {
    await askInNewApp('Where?', 'hang');
    await relaunchApp('ai', services);
  });

  it('shows the question as failed and sends nothing', () => {
    expect(
      screen.getByText('The app closed before the answer arrived'),
    ).toBeOnTheScreen();
    expect(client.ask).toHaveBeenCalledTimes(1);
  });

  it('adds no duplicate on Retry', async () => {
    await pressButton('Retry');

    expect(screen.getAllByText('Where?')).toHaveLength(1);
    expect(screen.getByText(FAKE_REPLY_TEXT)).toBeOnTheScreen();
  });
});

describe('a reply', () => {
  it('can be copied', async () => {
    await showReply('Go to **Ueno**');

    await pressButton('Copy answer');

    expect(services.clipboard.setText).toHaveBeenCalledWith('Go to **Ueno**');
  });

  it('opens an https link only on a tap', async () => {
    await showReply('See the [timetable](https://example.com/times)');
    expect(services.links.openWebPage).not.toHaveBeenCalled();

    await pressControl('link', 'timetable');

    expect(services.links.openWebPage).toHaveBeenCalledWith(
      'https://example.com/times',
    );
  });

  it('carries a warning that it can be wrong', async () => {
    await showReply('Go to Ueno');

    expect(screen.getByText(/AI answers can be wrong/)).toBeOnTheScreen();
  });

  it('says when it was cut short', async () => {
    await showReply('Go to', true);

    expect(screen.getByText(/This answer was cut short/)).toBeOnTheScreen();
  });

  it('stays readable without a key', async () => {
    await askInNewApp('Where?');
    services.secureStore.values.clear();

    await relaunchApp('ai', services);

    expect(await screen.findByText(NO_KEY_PROMPT)).toBeOnTheScreen();
    expect(screen.getByText(FAKE_REPLY_TEXT)).toBeOnTheScreen();
  });
});

describe('the history', () => {
  beforeEach(async () => {
    await askInNewApp('Paris?');
    await pressButton('New conversation');
    await sendQuestion('Rome?');
    await pressButton('Conversation history');
  });

  it('opens an earlier conversation in the chat', async () => {
    await pressButton(/^Paris/);

    expect(screen.getByText('Paris?')).toBeOnTheScreen();
    expect(screen.queryByText('Rome?')).toBeNull();
  });

  it('deletes one conversation after a confirmation', async () => {
    await pressButton('Delete Paris?');

    await pressButton('Delete conversation');

    expect(screen.queryByText('Paris?')).toBeNull();
    expect(screen.getByText('Rome?')).toBeOnTheScreen();
  });

  it('keeps a conversation whose deletion is cancelled', async () => {
    await pressButton('Delete Paris?');

    await pressButton('Cancel');

    expect(screen.getByText('Paris?')).toBeOnTheScreen();
  });

  it('clears all conversations after a confirmation', async () => {
    await pressButton('Clear all');

    await pressButton('Clear all conversations');

    expect(screen.getByText('No conversations yet')).toBeOnTheScreen();
  });
});

describe('speed', () => {
  it('reads no conversation before the AI tab opens', async () => {
    await askInNewApp('Where?');
    const {getString, getAllKeys} = services.conversationStore;
    getString.mockClear();

    await relaunchApp('map', services);
    await pressButton('Settings');

    expect(getString).not.toHaveBeenCalled();
    expect(getAllKeys).not.toHaveBeenCalled();
  });

  it('renders no message while a question is typed', async () => {
    const renderSpies = [
      jest.spyOn(questionModule, 'QuestionMessage'),
      jest.spyOn(markdownModule, 'MarkdownBlocks'),
    ];
    const getRenderCounts = () => renderSpies.map(spy => spy.mock.calls.length);
    await askInNewApp('Where?');
    const renderCounts = getRenderCounts();

    await typeText('Question', 'When?');

    expect(renderCounts).not.toContain(0);
    expect(getRenderCounts()).toEqual(renderCounts);
  });
});
