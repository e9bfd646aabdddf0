import { insertEntities } from '@planner/core/database/write-entities';
import { buildTask, createTask } from '@planner/core/tasks/create-task';
import { listTasks } from '@planner/core/tasks/list-tasks';
import { pressAlertButton } from '@planner/test/native-dialogs';
import { advanceTime, renderApp } from '@planner/test/render-app';
import { pressButton, typeText } from '@planner/test/screen-actions';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import * as taskRowTextModule from './task-row-text';

const PACK_TASK = { id: '0b9c6f0e-52c1-4f6b-8d0a-3f1e2a4b5c6d', title: 'Pack', dueDate: '2027-03-10' };

async function renderTasks(tasks) {
  async function seedDatabase(context) {
    for (const task of tasks) {
      await createTask(context, task);
    }
  }
  const app = await renderApp({ url: '/tasks', seedDatabase });
  await screen.findByRole('checkbox', { name: tasks[0].title });
  return { ...app, listOpenTasks: () => listTasks(app.context, { type: 'all' }) };
}

async function swipePackTask(translationX, endState = State.END) {
  const states = [State.BEGAN, State.ACTIVE, State.ACTIVE, endState];
  const events = states.map((state) => ({ state, translationX }));
  await act(async () => fireGestureHandler(getByGestureTestId(`swipe-${PACK_TASK.id}`), events));
  await advanceTime(200);
}

async function pressCheckbox(name) {
  await fireEvent.press(await screen.findByRole('checkbox', { name }));
}

test('tasks are grouped by due date', async () => {
  const dueDates = [null, '2027-03-12', '2027-03-09', '2027-03-08', '2027-03-05', '2027-03-01'];

  await renderTasks(dueDates.map((dueDate, index) => ({ title: `Task ${index}`, dueDate })));

  const headings = screen.getAllByRole('heading').map((heading) => heading.props.children);
  expect(headings).toEqual(['Tasks', 'Overdue', 'Today', 'Tomorrow', 'Fri, Mar 12', 'No date']);
});

test('the completed view reopens a task', async () => {
  const { listOpenTasks } = await renderTasks([PACK_TASK]);
  await pressCheckbox('Pack');
  await pressButton('Show completed tasks');

  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Pack', checked: true }));

  expect(await listOpenTasks()).toMatchObject([PACK_TASK]);
});

test('reopening can be undone', async () => {
  const { listOpenTasks } = await renderTasks([PACK_TASK]);
  await pressCheckbox('Pack');
  await pressButton('Show completed tasks');
  await fireEvent.press(await screen.findByRole('checkbox', { name: 'Pack', checked: true }));
  await screen.findByText('Task reopened');

  await pressButton('Undo');

  expect(await listOpenTasks()).toEqual([]);
});

test('"Skip missed" leaves one open task that is due today', async () => {
  const { listOpenTasks } = await renderTasks([
    { title: 'Stretch', dueDate: '2027-03-01', repeatRule: 'FREQ=DAILY' },
  ]);
  await pressCheckbox('Stretch');
  expect(await screen.findByRole('alert')).toHaveTextContent('Completed. Next: Tue, Mar 2');

  await pressButton('Skip missed');

  expect(await listOpenTasks()).toMatchObject([{ dueDate: '2027-03-08' }]);
});

test('a daily 17:00 task stays at 17:00 when the time zone changes', async () => {
  const { services } = await renderTasks([{ ...PACK_TASK, dueTime: '17:00', repeatRule: 'FREQ=DAILY' }]);

  services.device.setRegion({ timeZone: 'America/New_York' });
  await act(async () => services.device.emitForeground());
  await pressCheckbox('Pack');

  await screen.findByRole('heading', { name: 'Thu, Mar 11' });
  expect(screen.getByText('17:00')).toBeOnTheScreen();
});

describe('swiping', () => {
  test('right completes the task with haptic feedback', async () => {
    const { listOpenTasks, services } = await renderTasks([PACK_TASK]);

    await swipePackTask(120);

    expect(await listOpenTasks()).toEqual([]);
    expect(services.haptics.playSuccess).toHaveBeenCalledTimes(1);
  });

  test('left offers new dates', async () => {
    const { listOpenTasks } = await renderTasks([PACK_TASK]);

    await swipePackTask(-120);
    await pressButton(/Next week/);

    expect(await listOpenTasks()).toMatchObject([{ dueDate: '2027-03-15' }]);
  });

  test.each([
    ['a short distance', 40, State.END],
    ['until the system cancels', 120, State.CANCELLED],
  ])('%s changes nothing', async (_name, translationX, endState) => {
    const { listOpenTasks } = await renderTasks([PACK_TASK]);

    await swipePackTask(translationX, endState);

    expect(await listOpenTasks()).toMatchObject([PACK_TASK]);
  });

  test('has a screen-reader equivalent', async () => {
    const { listOpenTasks } = await renderTasks([{ ...PACK_TASK, repeatRule: 'FREQ=WEEKLY' }]);

    await fireEvent(screen.getByRole('button', { name: /Pack/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Reschedule' },
    });
    await pressButton('Skip this one');

    expect(await listOpenTasks()).toMatchObject([{ dueDate: '2027-03-17' }]);
  });
});

describe('multi-select', () => {
  const TASKS = [
    PACK_TASK,
    { title: 'Shop', dueDate: '2027-03-11' },
    { title: 'Cook', dueDate: '2027-03-12', listName: 'Home' },
  ];
  const ACTIONS = [
    ['Complete', async () => {}, [{ title: 'Cook' }]],
    ['Delete', () => pressAlertButton('Delete'), [{ title: 'Cook' }]],
    ['Move', () => pressButton('Home'), [{ listName: 'Home' }, { listName: 'Home' }, { title: 'Cook' }]],
    [
      'Reschedule',
      () => pressButton(/Tomorrow/),
      [{ dueDate: '2027-03-09' }, { dueDate: '2027-03-09' }, TASKS[2]],
    ],
  ];

  async function applyToTwoTasks(actionName, finishAction) {
    await fireEvent(screen.getByRole('button', { name: 'Pack' }), 'longPress');
    await pressCheckbox('Select Shop');
    await pressButton(actionName);
    await finishAction();
  }

  test.each(ACTIONS)('%s applies to the selected tasks', async (actionName, finishAction, expectedTasks) => {
    const { listOpenTasks } = await renderTasks(TASKS);

    await applyToTwoTasks(actionName, finishAction);

    expect(await listOpenTasks()).toMatchObject(expectedTasks);
  });

  test.each(ACTIONS)('%s can be undone', async (actionName, finishAction) => {
    const { listOpenTasks } = await renderTasks(TASKS);
    const originalTasks = await listOpenTasks();
    await applyToTwoTasks(actionName, finishAction);

    await pressButton('Undo');

    expect(await listOpenTasks()).toEqual(originalTasks);
  });
});

describe('with 5,000 open tasks', () => {
  beforeEach(async () => {
    const inputs = Array.from({ length: 5000 }, (_value, index) => ({ title: `Task ${index}` }));
    const seedDatabase = (context) =>
      insertEntities(
        context,
        'tasks',
        inputs.map((input) => buildTask(context, input)),
      );
    await renderApp({ url: '/tasks', seedDatabase });
    await screen.findByText('5,000 open');
    await advanceTime(1000);
  });

  test('only the rows near the viewport are mounted', () => {
    expect(screen.getAllByRole('checkbox').length).toBeLessThan(30);
  });

  test('typing in quick-add renders no row, and saving does', async () => {
    const renderRowText = jest.spyOn(taskRowTextModule, 'TaskRowText');

    await typeText('New task', 'pay rent');
    await typeText('New task', 'pay rent friday');
    await advanceTime(1000);
    expect(renderRowText).not.toHaveBeenCalled();

    await pressButton('Save task');
    await screen.findByRole('checkbox', { name: 'pay rent' });
    expect(renderRowText).toHaveBeenCalled();
  });
});
