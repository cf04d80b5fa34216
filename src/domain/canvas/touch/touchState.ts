import type { CanvasScene } from '@/domain/canvas/canvasScene';
import type { Viewport } from '@/domain/canvas/chartGrid';
import type { Point, Rect } from '@/domain/canvas/geometry';
import type { Axis, CellPosition, IndexRange } from '@/domain/chart/chart';
import type { Selection } from '@/domain/chart/selection';

export interface Pointer extends Point {
  readonly id: number;
}

export interface CanvasTouchEvent {
  readonly type: 'down' | 'move' | 'up' | 'cancel';
  readonly changedPointers: readonly Pointer[];
  /** The pointers that are down after this event. */
  readonly activePointers: readonly Pointer[];
  /** Reliable only for the first pointer of a gesture: the platforms report one type per handler. */
  readonly isStylus: boolean;
  /** In milliseconds. */
  readonly timestamp: number;
}

/** Sent once a frame during a drag, so that a pointer resting at an edge keeps scrolling. */
export interface FrameEvent {
  readonly type: 'frame';
  readonly elapsedMs: number;
}

export interface TouchContext {
  readonly scene: CanvasScene;
  readonly viewport: Viewport;
}

export type TouchCommand =
  | { readonly type: 'paint'; readonly regions: readonly Selection[] }
  | { readonly type: 'select'; readonly selection: Selection | null }
  | { readonly type: 'movePaste'; readonly position: CellPosition }
  | { readonly type: 'pressHeader'; readonly axis: Axis; readonly range: IndexRange };

/** Follows the gesture's first pointer, whose id and type are latched. */
interface SinglePointerState {
  readonly pointer: Pointer;
  readonly isStylus: boolean;
}

export type DragTarget =
  | {
      readonly type: 'selection';
      readonly anchorCell: CellPosition;
      /** Set for a drag along a header, which selects whole lines. */
      readonly axis: Axis | null;
      /** From the pointer to the center of the moving corner cell. */
      readonly pointerOffset: Point;
    }
  | {
      readonly type: 'paste';
      /** From the pointer to the center of the floating copy's top left cell. */
      readonly pointerOffset: Point;
    };

/** The pointer is down and has not yet moved far enough to rule out a tap. */
export interface PressState extends SinglePointerState {
  readonly phase: 'press';
  readonly tapCommand: TouchCommand | null;
  /** Null if a drag pans. */
  readonly dragTarget: DragTarget | null;
}

export interface StrokeState extends SinglePointerState {
  readonly phase: 'stroke';
  readonly regions: readonly Selection[];
}

export interface DragState extends SinglePointerState {
  readonly phase: 'drag';
  readonly target: DragTarget;
  /** Latched, so that an action bar that appears under the pointer does not start a scroll. */
  readonly scrollArea: Rect;
}

export interface PanSample extends Point {
  readonly timestamp: number;
}

/** A pan with one pointer, or a pan and pinch with two. */
export interface TransformState {
  readonly phase: 'transform';
  readonly startPointers: readonly Pointer[];
  readonly startViewport: Viewport;
  /** The viewport's latest movements, from which the release velocity is computed. */
  readonly samples: readonly PanSample[];
}

export type TouchState = { readonly phase: 'idle' } | PressState | StrokeState | DragState | TransformState;

export interface TouchResult {
  readonly state: TouchState;
  readonly viewport?: Viewport;
  /** In points per second. */
  readonly flingVelocity?: Point;
  readonly command?: TouchCommand | null;
}

export const IDLE_TOUCH_STATE: TouchState = { phase: 'idle' };
