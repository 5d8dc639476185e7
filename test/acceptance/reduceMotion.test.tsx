import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { buildInspection } from '../../dev/builders';
import { buildItems, renderEditor } from '../editorActions';
import { openInspectionDetail, openNewInspection } from '../recordActions';
import { flushUpdates } from '../renderApp';
import { pressButton } from '../userActions';

// Reanimated reads the system setting once, when it is imported.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(),
}));

/** The transition that the native stack is given for its top screen. */
function getTopScreenAnimation() {
  const stackScreens = screen.root.findAll((element) => element.props.stackAnimation);
  return stackScreens.at(-1).props.stackAnimation;
}

/** Jest has no layout, so this sends the event to every view that listens for it. */
async function emitLayoutEvents() {
  const layout = { x: 0, y: 600, width: 390, height: 70 };
  const views = screen.root.findAll(({ type, props }) => type === 'View' && props.onLayout);
  for (const view of views) fireEvent(view, 'layout', { nativeEvent: { layout } });
  await flushUpdates();
}

describe.each([
  { isMotionReduced: true, detailAnimation: 'fade', formAnimation: 'fade' },
  { isMotionReduced: false, detailAnimation: 'default', formAnimation: 'slide_from_bottom' },
])(
  'when Reduce Motion is $isMotionReduced',
  ({ isMotionReduced, detailAnimation, formAnimation }) => {
    beforeEach(() => {
      jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    });

    test(`a detail screen opens with the animation "${detailAnimation}"`, async () => {
      await openInspectionDetail({ inspections: [buildInspection()] });

      expect(getTopScreenAnimation()).toBe(detailAnimation);
    });

    test(`a form opens with the animation "${formAnimation}"`, async () => {
      await openNewInspection();

      expect(getTopScreenAnimation()).toBe(formAnimation);
    });
  },
);

describe.each([
  ['unanswered item', ['pass', 'pass']],
  ['missing detail', ['pass', 'pass', 'pass']],
])('the scroll to the first %s', (_name, results) => {
  test.each([
    ['is not animated with Reduce Motion', true, false],
    ['is animated without Reduce Motion', false, true],
  ])('%s', async (_title, isMotionReduced, isAnimated) => {
    jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
    await renderEditor({ checklistItems: buildItems(results) });
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await pressButton('Mark complete');
    await emitLayoutEvents();

    expect(scrollTo).toHaveBeenLastCalledWith(expect.objectContaining({ animated: isAnimated }));
  });
});
