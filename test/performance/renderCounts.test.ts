import { screen } from '@testing-library/react-native';
import { listTexts, renderApp } from '../app';
import { createAccountRows, LARGE_SCALE, USUAL_SCALE } from './accounts';
import {
  openDocuments,
  openFindings,
  openLedger,
  SCENARIOS,
} from './scenarios';

/** Under Jest, FlashList has room for 9 rows, and mounts some past the edge. */
const MAX_MOUNTED_ROW_COUNT = 20;

function listProps() {
  return screen.root.findAll(() => true).map(element => element.props);
}

/** A component that is mounted, or rendered by its parent, gets a new props object. */
async function countRenderedComponents(
  scale: number,
  scenario: (typeof SCENARIOS)[number],
) {
  await renderApp(createAccountRows(scale));
  await scenario.openScreen();
  const previousProps = new Set(listProps());

  await scenario.performAction();

  const renderedCount = listProps().filter(
    props => !previousProps.has(props),
  ).length;
  screen.unmount();
  return renderedCount;
}

test.each([
  ['2,000 projects', openLedger],
  ['3,000 findings', openFindings],
  ['5,000 documents', openDocuments],
])('a list of %s mounts only the visible rows', async (_, openList) => {
  await renderApp(createAccountRows(LARGE_SCALE));

  await openList();

  const rowCount = listTexts(/^(Project|Finding|Document) \d+$/).length;
  expect(rowCount).toBeGreaterThan(0);
  expect(rowCount).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test.each(SCENARIOS)(
  '$name renders no more components on the large account',
  async scenario => {
    const usualCount = await countRenderedComponents(USUAL_SCALE, scenario);
    const largeCount = await countRenderedComponents(LARGE_SCALE, scenario);

    expect(largeCount).toBeGreaterThan(0);
    expect(largeCount).toBeLessThanOrEqual(usualCount);
  },
);
