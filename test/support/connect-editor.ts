import { applyTextChanges } from '@planner/core/notes/text-changes';
import { act, screen, waitFor } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';

/** Simulates the editor page of the rendered WebView, in the JSON messages of Expo's DOM component bridge. */
export async function connectEditor() {
  const webView = await screen.findByTestId('web-view');
  const results = new Map();

  function postMessage(type, data) {
    void webView.props.onMessage({ nativeEvent: { data: JSON.stringify({ type, data }) } });
  }

  function startAction(actionId, args) {
    const uid = randomUUID();
    postMessage('$$native_action', { uid, actionId, args });
    return uid;
  }

  async function callAction(actionId, ...args) {
    const uid = await act(async () => startAction(actionId, args));
    await waitFor(() => expect(results.has(uid)).toBe(true));
    return results.get(uid);
  }

  function applyEdit(changes, isExternal) {
    editor.text = applyTextChanges(editor.text, changes);
    editor.revision++;
    startAction('onEdit', [{ changes, isExternal }]);
  }

  const editor = {
    webView,
    callAction,
    runCommand: jest.fn(),
    makeTask: jest.fn(),
    appendText: (insert) =>
      act(async () => applyEdit([{ from: editor.text.length, to: editor.text.length, insert }], false)),
  };
  const handle = {
    runCommand: editor.runCommand,
    makeTask: editor.makeTask,
    applyExternalEdit: ({ revision, changes }) => revision === editor.revision && applyEdit(changes, true),
  };
  Object.assign(webView.props.pageWindow, {
    _domRefProxy: handle,
    dispatchEvent({ detail: { type, data } }) {
      if (type === '$$props') {
        editor.props = data.props;
      } else {
        results.set(data.uid, data.result);
      }
    },
  });
  postMessage('$$register_dom_imperative_handle_props', Object.keys(handle));
  postMessage('$$dom_ready', null);
  return Object.assign(editor, await callAction('loadText'));
}
