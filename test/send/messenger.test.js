import { act, fireEvent, screen } from '@testing-library/react-native';
import {
  getMessageText,
  queryEnabledSendButtons,
  renderDraft,
} from '../compose/composeActions';
import { createFakeServices } from '../fakes/services';
import { suspendMethod } from '../suspendMethod';
import { advanceTime, launchApp, renderApp } from '../renderApp';
import {
  changeAppState,
  dictateText,
  getButton,
  getMessageInput,
  openTab,
  pressButton,
  pressTwice,
  queryButton,
} from '../userActions';
import { MESSENGER_NOTICE } from './sendActions';

function createServicesWithoutMessenger() {
  const services = createFakeServices();
  services.messenger.setInstalled(false);
  return services;
}

describe('the messenger check', () => {
  test('shows no notice until the launch check has failed', async () => {
    const services = createServicesWithoutMessenger();
    const resumeCheck = suspendMethod(services.messenger, 'isInstalled');
    await launchApp(services);
    expect(getMessageInput()).toBeVisible();
    expect(screen.queryByText(MESSENGER_NOTICE)).toBeNull();
    await resumeCheck();
    expect(screen.getByText(MESSENGER_NOTICE)).toBeVisible();
  });

  test('runs on each return to the foreground', async () => {
    const { messenger } = await renderApp();
    await changeAppState('background');
    messenger.setInstalled(false);
    await changeAppState('active');
    expect(screen.getByText(MESSENGER_NOTICE)).toBeVisible();

    await changeAppState('background');
    messenger.setInstalled(true);
    await changeAppState('active');
    expect(screen.queryByText(MESSENGER_NOTICE)).toBeNull();
  });

  test('runs on Check again, which sends nothing', async () => {
    const { messenger } = await renderDraft('hello');
    messenger.setInstalled(false);
    await pressButton('Send');
    messenger.setInstalled(true);
    await pressButton('Check again');
    expect(screen.queryByText(MESSENGER_NOTICE)).toBeNull();
    expect(queryEnabledSendButtons()).toHaveLength(4);
    expect(messenger.sentTexts).toEqual([]);
  });

  test('runs at send, before the handoff', async () => {
    const { messenger } = await renderDraft('hello');
    jest.spyOn(messenger, 'isInstalled').mockResolvedValue(false);
    await pressButton('Send');
    expect(screen.getByText(MESSENGER_NOTICE)).toBeVisible();
    expect(messenger.sentTexts).toEqual([]);
  });
});

describe('the notice', () => {
  test('cannot be dismissed, and reports a failed Check again', async () => {
    await launchApp(createServicesWithoutMessenger());
    expect(queryButton('Dismiss')).toBeNull();
    await pressButton('Check again');
    expect(screen.getByText(MESSENGER_NOTICE)).toBeVisible();
    expect(screen.getByText(/WhatsApp was not found/)).toBeOnTheScreen();
  });

  test('blocks only sending', async () => {
    const { speech } = await launchApp(createServicesWithoutMessenger());
    await dictateText(speech, 'hello');
    expect(getMessageText()).toBe('hello');
    expect(queryEnabledSendButtons()).toHaveLength(0);
    await openTab('Phrases');
    expect(getButton('Add phrase')).toBeEnabled();
  });
});

describe('the handoff', () => {
  test('passes reserved characters, line breaks and emoji unchanged', async () => {
    const text = ' A&B #1 + 50%\n👍🏽 ';
    const { messenger } = await renderDraft(text);
    await pressButton('Send');
    expect(messenger.sentTexts).toEqual([text]);
  });

  test('clears the draft only after the messenger opens', async () => {
    const { messenger } = await renderDraft('hello');
    const resumeHandoff = suspendMethod(messenger, 'send');
    await pressButton('Send');
    expect(getMessageText()).toBe('hello');
    await resumeHandoff();
    expect(getMessageText()).toBe('');
    expect(screen.queryByText(/\bsent\b/i)).toBeNull();
  });

  test('accepts no input that its completion would clear', async () => {
    const { messenger, speech } = await renderDraft('hello');
    suspendMethod(messenger, 'send');
    await pressButton('Send');
    await pressButton('Start dictation');
    expect(speech.isListening).toBe(false);
    expect(getMessageInput()).toHaveProp('readOnly', true);
  });

  test('keeps the draft without its ending when it is rejected', async () => {
    const { messenger } = await renderDraft('are you coming.');
    jest
      .spyOn(messenger, 'send')
      .mockRejectedValue(new Error('openURL failed'));
    await pressButton('Send as question');
    expect(screen.getByText(MESSENGER_NOTICE)).toBeVisible();
    expect(getMessageText()).toBe('are you coming.');
  });

  test('happens once for a double tap', async () => {
    const { messenger } = await renderDraft('hello');
    const resumeHandoff = suspendMethod(messenger, 'send');
    await pressTwice(getButton('Send'));
    await resumeHandoff();
    expect(messenger.sentTexts).toEqual(['hello']);
  });

  test('happens once for taps on two send buttons before a render', async () => {
    const { messenger } = await renderDraft('hello');
    const buttons = [getButton('Send'), getButton('Send as question')];
    act(() => buttons.forEach(button => fireEvent.press(button)));
    await advanceTime();
    expect(messenger.sentTexts).toEqual(['hello']);
  });
});
