import { renderProgramEditor } from '../../test/actions/programActions';
import { buildConfig } from '../../test/builders/recordBuilders';
import { pressButton } from '../../test/renderApp';

it('speaks the cue of each step in order', async () => {
  const { services } = await renderProgramEditor();

  await pressButton('Listen');

  expect(services.speech.speakText.mock.calls.map(([text]) => text)).toEqual([
    'Warm-up. 400 metres freestyle.',
    '10 times 100 metres freestyle. Target pace 1 minute 35.3 seconds. Rest 20 seconds after each.',
    'Cooldown. 200 metres breaststroke.',
  ]);
});

it('speaks in the meter’s voice language, not the app’s', async () => {
  const { services } = await renderProgramEditor({
    configs: [buildConfig({ voiceLanguage: 'ja' })],
  });

  await pressButton('Listen');

  expect(services.speech.speakText).toHaveBeenLastCalledWith(
    'クールダウン。 平泳ぎ200メートル。',
    'ja',
  );
});

it('starts at the cue that is tapped', async () => {
  const { speech } = (await renderProgramEditor()).services;
  await pressButton('Listen');
  speech.speakText.mockClear();

  await pressButton('Cooldown. 200 metres breaststroke.');

  expect(speech.speakText.mock.calls).toEqual([['Cooldown. 200 metres breaststroke.', 'en']]);
});

it.each(['Stop', 'Close'])('speaks no further cue after %s', async (buttonName) => {
  const { speech } = (await renderProgramEditor()).services;
  speech.speakText.mockReturnValue(
    new Promise((resolve) => speech.stopSpeaking.mockImplementation(resolve)),
  );
  await pressButton('Listen');

  await pressButton(buttonName);

  expect(speech.stopSpeaking).toHaveBeenCalled();
  expect(speech.speakText).toHaveBeenCalledTimes(1);
});

it('speaks no further cue after the speech engine fails', async () => {
  const { speech } = (await renderProgramEditor()).services;
  speech.speakText.mockRejectedValue(new Error('No voice is installed'));

  await pressButton('Listen');

  expect(speech.speakText).toHaveBeenCalledTimes(1);
});
