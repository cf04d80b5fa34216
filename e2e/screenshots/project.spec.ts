import { captureScreenshot, launchApp, tapButton } from '../support/app';
import { test } from '../support/fixtures';

test('project and its sheets', async ({ page }) => {
  await launchApp(page, 'examples');
  await captureScreenshot(page, 'project-continue-card');
  await tapButton(page, 'Camera strap');
  await captureScreenshot(page, 'project');

  await tapButton(page, 'Actions for Diamond path');
  await captureScreenshot(page, 'project-chart-menu');
  await tapButton(page, 'Remove from project');
  await captureScreenshot(page, 'project-remove');
  await tapButton(page, 'Remove');
  for (const label of ['Actions for Running key', 'Remove from project', 'Remove'])
    await tapButton(page, label);
  await captureScreenshot(page, 'project-empty');

  await tapButton(page, 'More');
  await captureScreenshot(page, 'project-menu');
});

test('project choice', async ({ page }) => {
  await launchApp(page, 'examples');
  await tapButton(page, 'Actions for Camera strap');
  await tapButton(page, 'Duplicate');
  await tapButton(page, 'Actions for Diamond path');
  await tapButton(page, 'Weave');
  await captureScreenshot(page, 'project-choice');
});

test('project and tracker with long names', async ({ page }) => {
  await launchApp(page, 'long-text');
  await captureScreenshot(page, 'project-continue-card-long-text');
  await tapButton(page, /^Matching straps/);
  await captureScreenshot(page, 'project-long-text');
  await tapButton(page, /^Continue Grandmother/);
  await captureScreenshot(page, 'tracker-long-text');
});
