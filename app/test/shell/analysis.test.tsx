import { expect, it, jest } from '@jest/globals';
import { act, screen } from '@testing-library/react-native';
import { useKeepAwake } from 'expo-keep-awake';
import { fakePlatform } from '../support/fakePlatform';
import { currentRoute, press, renderApp } from '../support/renderApp';
import { library, openedSelection } from './library';

/** Starts on the 14 photos with an analyser that gets through `count` of them, and then waits to be cancelled. */
async function startAnalysis(count: number) {
  const platform = fakePlatform({ ...library, scores: { 'garden-1': { sharpness: 0.05 } } });
  const { analyze } = platform.analyzer;
  const waiting: (() => void)[] = [];
  const budget = { left: count };
  platform.analyzer.analyze = async (id, look) => {
    if (budget.left-- <= 0) return new Promise((_, reject) => waiting.push(() => reject(new Error('Given up.'))));
    // Core passes on progress ten times a second at most.
    await new Promise((resume) => setTimeout(resume, 110));
    return analyze(id, look);
  };
  platform.analyzer.cancel = () => waiting.splice(0).forEach((giveUp) => giveUp());

  await renderApp({ platform });
  await press(/^Pick the best/);
  await press('Next');
  await screen.findByRole('heading', { name: 'Found so far' });
  await act(async () => {
    while (platform.analyzer.analysed.length < count) await new Promise((resume) => setTimeout(resume, 10));
  });
  return { platform, budget };
}

it('shows its progress and what it has found, and keeps the screen awake', async () => {
  await startAnalysis(1);
  expect(screen.getByRole('progressbar', { value: { now: 1, max: 14 } })).toBeTruthy();
  expect(screen.getByText('1 of 14')).toBeTruthy();
  expect(screen.getByText('Blurry')).toBeTruthy();
  expect(await screen.findByTestId('image:garden-1')).toBeTruthy();
  expect(useKeepAwake).toHaveBeenCalled();
});

it('carries on after Cancel from where it stopped', async () => {
  await startAnalysis(3);
  await press('Cancel');
  expect(currentRoute()).toBe('Source');
  await press('Next');
  expect(await screen.findByText('3 of 14')).toBeTruthy();
});

it('analyses no photo twice across a pause', async () => {
  const { platform, budget } = await startAnalysis(3);
  await press('Pause');
  expect(screen.getByRole('heading', { name: 'Paused' })).toBeTruthy();
  budget.left = Infinity;
  await press('Resume');
  await openedSelection(platform);
  expect(platform.analyzer.analysed).toHaveLength(14);
});

it('says why the analyser failed, and tries again', async () => {
  const { platform } = await renderApp(library);
  jest.spyOn(platform.analyzer, 'analyze').mockRejectedValueOnce(new Error('Lost contact.'));
  await press(/^Pick the best/);
  await press('Next');
  expect(await screen.findByText('Lost contact.')).toBeTruthy();
  await press('Try again');
  expect((await openedSelection(platform))?.size).toBe(14);
});
