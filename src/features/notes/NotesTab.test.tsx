import { act, screen } from '@testing-library/react-native';

import { ALEX, buildBike, getDaysAgo, SAM } from '@test/factories';
import { createErrorResponse } from '@test/InMemoryServer';
import { advanceTime, enterText, launchApp, pressControl, renderApp } from '@test/renderApp';

const NOTES_ROUTE = 'PUT /v1/bikes/{bikeId}/notes';
const NOTICE = /^Notes changed by/;

function buildNotesEdit(notes, previousNotes, author = SAM, daysAgo = 0) {
  return {
    notes,
    previousNotes,
    notesEditId: `edit-${notes}`,
    notesEditedAt: getDaysAgo(daysAgo),
    notesEditedBy: author.id,
    notesEditedByName: author.displayName,
  };
}

async function navigateToNotes() {
  await pressControl(/^Road Bike/);
  await pressControl('Notes', 'tab');
}

async function openNotes(overrides = { notes: 'Saddle 742' }) {
  const { server, services } = await renderApp({ bikes: [buildBike(overrides)] });
  await navigateToNotes();

  async function receiveEdit(notes, author = SAM) {
    server.storeBike(buildBike(buildNotesEdit(notes, server.bikes[0].notes, author)));
    services.pushChannel.sendMessage();
    await advanceTime();
  }
  const listSentTexts = () => server.listRequests(NOTES_ROUTE).map(({ body }) => body.text);
  return { server, services, receiveEdit, listSentTexts };
}

async function saveNotes(text) {
  await enterText('Bike notes', text);
  await pressControl('Save notes');
}

function getField() {
  return screen.getByLabelText('Bike notes');
}

describe('saving', () => {
  test.each([
    ['text with its whitespace', '  Saddle 745\n\n'],
    ['empty text', ''],
    ['text of 4,000 emoji', '🚲'.repeat(4000)],
  ])('%s is sent unchanged', async (_title, text) => {
    const { listSentTexts } = await openNotes();

    await saveNotes(text);

    expect(listSentTexts()).toEqual([text]);
  });

  test('text over the limit is kept whole, and cannot be saved', async () => {
    await openNotes();

    await enterText('Bike notes', 'x'.repeat(4012));

    expect(getField()).toHaveDisplayValue('x'.repeat(4012));
    expect(screen.getByText('Remove 12 characters to save')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save notes' })).toBeDisabled();
  });

  test('an edit saved offline is marked as pending', async () => {
    const { services } = await openNotes();
    act(() => services.network.setConnected(false));

    await saveNotes('Saddle 745');

    expect(getField()).toHaveDisplayValue('Saddle 745');
    expect(screen.getByText('Pending')).toBeOnTheScreen();
  });

  test('a refused edit keeps its text', async () => {
    const { server } = await openNotes();
    server.handlers[NOTES_ROUTE] = () => createErrorResponse(422, 'invalid_input');

    await saveNotes('Saddle 745');

    expect(getField()).toHaveDisplayValue('Saddle 745');
    expect(screen.getByText(/^Your edit wasn’t saved/)).toBeOnTheScreen();
  });

  test('a refused edit can be saved again', async () => {
    const { server } = await openNotes();
    jest
      .spyOn(server.handlers, NOTES_ROUTE)
      .mockReturnValueOnce(createErrorResponse(422, 'invalid_input'));
    await saveNotes('Saddle 745');

    await pressControl('Save notes');

    expect(server.bikes[0].notes).toBe('Saddle 745');
    expect(screen.queryByText(/^Your edit wasn’t saved/)).toBeNull();
  });
});

describe('a draft', () => {
  test('survives leaving the bike', async () => {
    await openNotes();
    await enterText('Bike notes', 'Saddle 74');

    await pressControl('Back');
    await navigateToNotes();

    expect(getField()).toHaveDisplayValue('Saddle 74');
  });

  test('survives a restart', async () => {
    const { services } = await openNotes();
    await enterText('Bike notes', 'Saddle 74');

    screen.unmount();
    await launchApp({ ...services });
    await navigateToNotes();

    expect(getField()).toHaveDisplayValue('Saddle 74');
  });

  test('is not overwritten by a sync', async () => {
    const { receiveEdit } = await openNotes();
    await enterText('Bike notes', 'Saddle 74');

    await receiveEdit('Seatpost 5 Nm');

    expect(getField()).toHaveDisplayValue('Saddle 74');
    expect(screen.getByText('Saving your edit will replace theirs')).toBeOnTheScreen();
  });

  test('is discarded after confirmation', async () => {
    await openNotes();
    await enterText('Bike notes', 'Saddle 74');

    await pressControl('Cancel');
    await pressControl('Discard');

    expect(getField()).toHaveDisplayValue('Saddle 742');
  });

  test('is not replaced by a restored text without confirmation', async () => {
    const { receiveEdit } = await openNotes();
    await enterText('Bike notes', 'Saddle 74');
    await receiveEdit('Seatpost 5 Nm');

    await pressControl(NOTICE);
    await pressControl('Use this text');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    expect(
      screen.getByDisplayValue('Saddle 74', { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });
});

describe('the change notice', () => {
  test('names who replaced the text', async () => {
    const { receiveEdit } = await openNotes();

    await receiveEdit('Seatpost 5 Nm');

    expect(getField()).toHaveDisplayValue('Seatpost 5 Nm');
    expect(screen.getByText('Notes changed by Sam Okafor')).toBeOnTheScreen();
  });

  test('restores the previous text as a draft', async () => {
    const { receiveEdit, listSentTexts } = await openNotes();
    await receiveEdit('Seatpost 5 Nm');

    await pressControl(NOTICE);
    await pressControl('Use this text');

    expect(getField()).toHaveDisplayValue('Saddle 742');
    expect(listSentTexts()).toEqual([]);
  });

  test('does not offer to replace the notes with an empty text', async () => {
    const { receiveEdit } = await openNotes({ notes: '' });
    await receiveEdit('Seatpost 5 Nm');

    await pressControl(NOTICE);

    expect(screen.getByRole('button', { name: 'Use this text' })).toBeDisabled();
  });

  test('is removed by saving an edit', async () => {
    const { receiveEdit } = await openNotes();
    await receiveEdit('Seatpost 5 Nm');

    await saveNotes('Seatpost 6 Nm');

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('still has the last seen text after two edits', async () => {
    const { receiveEdit } = await openNotes();
    await receiveEdit('Seatpost 5 Nm');
    await receiveEdit('Seatpost 6 Nm');

    await pressControl(NOTICE);
    await pressControl('Last seen', 'radio');

    expect(screen.getByText('Saddle 742')).toBeOnTheScreen();
  });

  test('stays dismissed', async () => {
    await openNotes(buildNotesEdit('Seatpost 5 Nm', 'Saddle 742'));
    await pressControl(NOTICE);
    await pressControl('Dismiss notice');

    await pressControl('Back');
    await navigateToNotes();

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('is not shown for the user’s own edit on another phone', async () => {
    const { receiveEdit } = await openNotes();

    await receiveEdit('Seatpost 5 Nm', ALEX);

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('is not shown for an edit from before the user joined', async () => {
    await openNotes(buildNotesEdit('Seatpost 5 Nm', 'Saddle 742', SAM, 60));

    expect(screen.queryByText(NOTICE)).toBeNull();
  });

  test('is not caused by the user’s own refused edit', async () => {
    const { server } = await openNotes(buildNotesEdit('Seatpost 5 Nm', 'Saddle 742', SAM, 60));
    server.isReachable = false;
    server.handlers[NOTES_ROUTE] = () => createErrorResponse(422, 'invalid_input');
    await saveNotes('Saddle 745');

    server.isReachable = true;
    await advanceTime(6000);

    expect(screen.getByText(/^Your edit wasn’t saved/)).toBeOnTheScreen();
    expect(screen.queryByText(NOTICE)).toBeNull();
  });
});
