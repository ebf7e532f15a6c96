import { screen } from '@testing-library/react-native';
import {
  createConversation,
  createProject,
  INTERNAL_ERROR,
  pressBack,
} from '../../../../test';
import {
  DISCLAIMER,
  fillField,
  getButton,
  getHeading,
  listTexts,
  openProject,
  openTab,
  pressButton,
  pressControl,
  renderApp,
} from '../../../../test/app';
import type { Conversation } from '../../../shared/api/types';

const MESSAGES_ROUTE = 'POST /ideas/{conversation_id}/messages';
const MESSAGES: Conversation['messages'] = [
  { role: 'user', text: 'A garden shed', at: '2027-03-01T18:00:00Z' },
  { role: 'assistant', text: 'How large?', at: '2027-03-01T18:00:00Z' },
];
const PROPOSED_IDEA = createConversation({
  messages: MESSAGES,
  proposal: {
    title: 'Garden shed',
    scope: 'An 8 by 10 foot shed.',
    costLow: 900,
    costHigh: 6000,
    approaches: [
      {
        title: 'From a kit',
        pros: ['Quick'],
        cons: ['Thin walls'],
        costLow: 900,
        costHigh: 2000,
      },
      {
        title: 'Built on site',
        pros: ['Sturdy'],
        cons: ['Slow'],
        costLow: 3000,
        costHigh: 6000,
      },
    ],
  },
});

async function openChat(ideas: Conversation[] = []) {
  const app = await renderApp({ ideas });
  app.server.setRoute(MESSAGES_ROUTE, ({ id }) => {
    const { messages } = app.server.store.getRow('ideas', id);
    app.server.store.updateRow('ideas', id, {
      messages: [...messages, ...MESSAGES],
    });
    return { reply: 'How large?', proposal: null, suggestedReplies: [] };
  });
  await openTab('Add');
  await pressButton('Explore idea');
  return app;
}

async function sendMessage() {
  await fillField('Message', 'A garden shed');
  await pressButton('Send');
}

function listBubbles() {
  return listTexts(/^(A garden shed|How large\?|Thinking…)$/);
}

test('a message is followed by its reply', async () => {
  await openChat();

  await sendMessage();

  expect(listBubbles()).toEqual(['A garden shed', 'How large?']);
});

test('a message shows while its reply is awaited', async () => {
  const { server } = await openChat();
  server.delayResponse(MESSAGES_ROUTE);

  await sendMessage();

  expect(listBubbles()).toEqual(['A garden shed', 'Thinking…']);
});

test('Retry after a lost response does not repeat the message', async () => {
  const { server } = await openChat();
  server.injectFault(MESSAGES_ROUTE, 'lostResponse');
  await sendMessage();

  await pressButton('Retry');

  expect(listBubbles()).toEqual(['A garden shed', 'How large?']);
});

test('the chat needs a connection', async () => {
  const { device } = await openChat();
  await fillField('Message', 'A garden shed');

  await device.goOffline();

  expect(screen.getByText('Needs a connection')).toBeVisible();
  expect(getButton('Send')).toBeDisabled();
});

test('leaving with unsent text asks first', async () => {
  await openChat();
  await fillField('Message', 'A garden shed');

  await pressBack();

  expect(getHeading('Discard changes?')).toBeOnTheScreen();
});

test('a proposal names its source beside the disclaimer', async () => {
  await openChat([PROPOSED_IDEA]);

  expect(screen.getByText(DISCLAIMER)).toHaveTextContent(/without an AI model/);
});

test('Save as project sends the chosen approach and opens the project', async () => {
  const { server } = await openChat([PROPOSED_IDEA]);
  server.setRoute('POST /ideas/{conversation_id}/project', () =>
    createProject({ status: 'ideas' }),
  );

  await pressControl('radio', 'Built on site');
  await pressButton('Save as project');

  expect(
    server.listRequestBodies('POST /ideas/{conversation_id}/project'),
  ).toEqual([{ approachIndex: 1 }]);
  expect(getButton('Status: Ideas')).toBeVisible();
});

test("a project's conversation opens offline", async () => {
  const { device } = await renderApp({
    projects: [createProject({ conversationId: 'conversation-1' })],
    ideas: [{ ...PROPOSED_IDEA, projectId: 'project-1' }],
  });
  await device.goOffline();
  await openProject();

  await pressButton('Open the conversation');

  expect(listBubbles()).toEqual(['A garden shed', 'How large?']);
});

test('the next message includes the text of a failed one', async () => {
  const { server } = await openChat();
  server.injectFault(MESSAGES_ROUTE, INTERNAL_ERROR);
  await sendMessage();
  server.delayResponse(MESSAGES_ROUTE);

  await fillField('Message', 'with a window');
  await pressButton('Send');

  expect(screen.getByText('A garden shed with a window')).toBeVisible();
});
