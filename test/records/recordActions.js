import { fireEvent, screen } from '@testing-library/react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';
import { advanceTime } from '../renderApp';
import { getButton, openTab, pressButton } from '../userActions';

export const WRITE_FAILURE_TEXT = /^The change was not saved/;

const MENU_LABEL_PREFIX = 'More options for ';

/** `listName` is Phrases, Replacements or Keys. */
export async function openList(listName) {
  if (listName === 'Phrases') {
    await openTab('Phrases');
  } else {
    await openTab('Settings');
    await pressButton(new RegExp(`^${listName}`));
  }
}

/** Returns the names of the visible rows, in list order. */
export function getRowNames() {
  return screen
    .queryAllByLabelText(new RegExp(`^${MENU_LABEL_PREFIX}`))
    .map(menu => menu.props.accessibilityLabel.slice(MENU_LABEL_PREFIX.length));
}

export function openRowMenu(rowName) {
  return pressButton(MENU_LABEL_PREFIX + rowName);
}

export async function chooseRowAction(rowName, actionName) {
  await openRowMenu(rowName);
  await pressButton(actionName);
}

export async function deleteRow(rowName) {
  await chooseRowAction(rowName, 'Delete');
  await pressButton('Delete');
}

/** Activates a leftward pan on the row. Its release would need a layout. */
export async function swipeRow(rowName) {
  let element = getButton(MENU_LABEL_PREFIX + rowName);
  while (element.type !== PanGestureHandler) {
    element = element.parent;
  }
  fireEvent(element, 'handlerStateChange', {
    nativeEvent: {
      oldState: State.BEGAN,
      state: State.ACTIVE,
      translationX: -200,
      velocityX: 0,
    },
  });
  await advanceTime();
}
