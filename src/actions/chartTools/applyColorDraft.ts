import { commitEdit } from '@/actions/editor/commitEdit';
import { getEditableChart } from '@/actions/editor/editorSession';
import { setActivePaletteIndex } from '@/actions/editor/toolActions';
import type { Runtime } from '@/actions/runtime';
import { resolveColorDraft, type ColorDraft } from '@/domain/colors/colorDraft';

/** Commits every change of `draft` as one undo step, and makes its selected color the active one. */
export function applyColorDraft(runtime: Runtime, draft: ColorDraft): void {
  if (!getEditableChart(runtime)) return;
  commitEdit(runtime, { chart: resolveColorDraft(draft).chart });
  setActivePaletteIndex(runtime, draft.target.paletteIndex);
}
