import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { insertInspection } from '../../../server/dev/factories/plans';
import { createMember, createProject, getToday, serverDatabase } from '../support/server';
import { chooseOption, openTab, pressButton, typeText } from './controls';
import { launchSignedInPhone } from './phone';

const CARD_HEIGHT = 200;
const LIST_SIZE = { width: 390, height: 600 };

/** Plans today's "Tower check" at T1, with the points "Check 1", "Check 2" and so on. */
export function createInspection(assignee, pointCount, values = {}) {
  const { project } = assignee;
  return insertInspection(serverDatabase, {
    projectId: project.id,
    locationId: project.locationId,
    title: 'Tower check',
    date: getToday(project),
    assigneeIds: [assignee.id],
    pointLabels: Array.from({ length: pointCount }, (_, index) => `Check ${index + 1}`),
    ...values,
  });
}

export async function openInspection(viewName = 'To do') {
  await openTab('Inspections');
  fireEvent.press(await screen.findByRole('tab', { name: viewName }));
  await pressButton(/^Tower check, T1/);
  await screen.findByTestId('point-1');
}

/** Returns a phone that shows a new inspection, signed in as its assignee. */
export async function launchPhoneOnInspection(role, pointCount) {
  const project = await createProject();
  const member = await createMember(project, role);
  const inspection = await createInspection(member, pointCount);
  const phone = await launchSignedInPhone(member);
  await openInspection();
  return { phone, project, inspection };
}

export async function findPoint(pointNumber) {
  return within(await screen.findByTestId(`point-${pointNumber}`));
}

export async function setResult(pointNumber, result) {
  fireEvent.press((await findPoint(pointNumber)).getByRole('radio', { name: result }));
}

export async function pressPointButton(pointNumber, name) {
  fireEvent.press(await (await findPoint(pointNumber)).findByRole('button', { name }));
}

export async function typeComment(pointNumber, comment) {
  fireEvent.changeText(await (await findPoint(pointNumber)).findByLabelText('Comment'), comment);
}

export function getPointOffset(pointNumber) {
  return (pointNumber - 1) * CARD_HEIGHT;
}

/** Jest lays nothing out, so this gives the list and its rendered cards the sizes that a phone would. */
export function layOutPoints() {
  const list = screen.getByTestId('point-list');
  const pointNumbers = screen.getAllByTestId(/^point-\d+$/).map((card) => Number(card.props.testID.match(/\d+/)));
  fireEvent(list, 'layout', { nativeEvent: { layout: { x: 0, y: 0, ...LIST_SIZE } } });
  fireEvent(list, 'contentSizeChange', LIST_SIZE.width, getPointOffset(pointNumbers.at(-1) + 1));
  for (const pointNumber of pointNumbers) {
    const layout = { x: 0, y: getPointOffset(pointNumber), width: LIST_SIZE.width, height: CARD_HEIGHT };
    const card = screen.queryByTestId(`point-${pointNumber}`);
    if (card) fireEvent(card, 'layout', { nativeEvent: { layout } });
  }
}

export async function scrollToPoint(pointNumber) {
  await waitFor(() => {
    if (screen.queryByTestId(`point-${pointNumber}`)) return;
    layOutPoints();
    fireEvent.scroll(screen.getByTestId('point-list'), {
      nativeEvent: {
        contentOffset: { x: 0, y: getPointOffset(pointNumber) },
        contentSize: { ...LIST_SIZE, height: getPointOffset(pointNumber + 1) },
        layoutMeasurement: LIST_SIZE,
      },
    });
    screen.getByTestId(`point-${pointNumber}`);
  });
}

/** Fills in the NCR form's required fields, other than its point and description. */
export async function classifyNcr(title) {
  await typeText('Title', title);
  await chooseOption('Workmanship');
  await chooseOption('Major');
}
