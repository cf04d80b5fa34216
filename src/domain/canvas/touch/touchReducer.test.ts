import type { CanvasScene } from '@/domain/canvas/canvasScene';
import type { Point } from '@/domain/canvas/geometry';
import { createRegion, createTestScene, TEST_GRID, TEST_VIEWPORT } from '@dev/testing/canvasScenes';

import { predictScene } from './pendingCommands';
import { reduceTouch } from './touchReducer';
import {
  IDLE_TOUCH_STATE,
  type CanvasTouchEvent,
  type FrameEvent,
  type Pointer,
  type TouchCommand,
} from './touchState';

/** Feeds touches to the reducer and applies its results, as the gesture does. */
class TouchDriver {
  state = IDLE_TOUCH_STATE;
  viewport = TEST_VIEWPORT;
  commands: TouchCommand[] = [];
  flingVelocity?: Point;
  timestamp = 0;
  private pointers: Pointer[] = [];

  constructor(
    private readonly sceneOverrides: Partial<CanvasScene>,
    private readonly pointerType: 'finger' | 'stylus' = 'finger',
  ) {}

  get scene(): CanvasScene {
    return predictScene(createTestScene(this.sceneOverrides), this.commands);
  }

  pressPointer(x: number, y: number, id = 0): this {
    this.pointers = [...this.pointers, { id, x, y }];
    return this.sendTouchEvent('down', [{ id, x, y }]);
  }

  movePointer(x: number, y: number, id = 0): this {
    this.pointers = this.pointers.map((pointer) => (pointer.id === id ? { id, x, y } : pointer));
    return this.sendTouchEvent('move', [{ id, x, y }]);
  }

  liftPointer(id = 0): this {
    const liftedPointers = this.pointers.filter((pointer) => pointer.id === id);
    this.pointers = this.pointers.filter((pointer) => pointer.id !== id);
    return this.sendTouchEvent('up', liftedPointers);
  }

  cancelPointers(): this {
    return this.sendTouchEvent('cancel', this.pointers.splice(0));
  }

  sendEvent(event: CanvasTouchEvent | FrameEvent): this {
    const result = reduceTouch(this.state, event, { scene: this.scene, viewport: this.viewport });
    this.state = result.state;
    this.viewport = result.viewport ?? this.viewport;
    this.flingVelocity = result.flingVelocity;
    if (result.command) this.commands.push(result.command);
    return this;
  }

  private sendTouchEvent(type: CanvasTouchEvent['type'], changedPointers: Pointer[]): this {
    const isStylus = this.pointerType === 'stylus';
    return this.sendEvent({
      type,
      changedPointers,
      activePointers: this.pointers,
      isStylus,
      timestamp: this.timestamp,
    });
  }
}

describe('Tap mode', () => {
  test('a tap paints the cell where the pointer went down', () => {
    const driver = new TouchDriver({ tool: 'tap' })
      .pressPointer(128, 135)
      .movePointer(132, 135)
      .liftPointer();

    expect(driver.commands).toEqual([{ type: 'paint', regions: [createRegion(3, 2, 1, 1)] }]);
  });

  test('a drag pans and paints nothing', () => {
    const driver = new TouchDriver({ tool: 'tap' })
      .pressPointer(300, 300)
      .movePointer(250, 220)
      .liftPointer();

    expect(driver.viewport).toEqual({ x: 50, y: 20, cellSize: 10 });
    expect(driver.commands).toEqual([]);
  });

  test('a tap beside the chart paints nothing', () => {
    const driver = new TouchDriver({ tool: 'tap', grid: { ...TEST_GRID, width: 5 } });

    expect(driver.pressPointer(155, 135).liftPointer().commands).toEqual([]);
  });

  test('a tap on an offset row paints the cell that is drawn there', () => {
    const driver = new TouchDriver({ tool: 'tap', grid: { ...TEST_GRID, hasOffsetRows: true } });

    expect(driver.pressPointer(122, 135).liftPointer().commands).toEqual([
      { type: 'paint', regions: [createRegion(3, 1, 1, 1)] },
    ]);
  });

  test('a release during a pan flings', () => {
    const driver = new TouchDriver({ tool: 'tap' })
      .pressPointer(300, 300)
      .movePointer(300, 220)
      .liftPointer();

    expect(driver.flingVelocity).toEqual({ x: 0, y: -800 });
  });

  test('a release after a pause does not fling', () => {
    const driver = new TouchDriver({ tool: 'tap' }).pressPointer(300, 300).movePointer(300, 220);
    driver.timestamp += 200;

    expect(driver.liftPointer().flingVelocity).toBeUndefined();
  });
});

describe('Paint mode', () => {
  const FIVE_CELL_STROKE = { type: 'paint', regions: [createRegion(3, 2, 1, 5)] };

  test('a stroke is one command with every cell between its samples', () => {
    const driver = new TouchDriver({ tool: 'paint' })
      .pressPointer(125, 135)
      .movePointer(165, 135)
      .liftPointer();

    expect(driver.commands).toEqual([FIVE_CELL_STROKE]);
  });

  test('a second finger discards the stroke', () => {
    const driver = new TouchDriver({ tool: 'paint' }).pressPointer(125, 135).movePointer(165, 135);

    driver.pressPointer(300, 135, 1).liftPointer(1).liftPointer(0);

    expect(driver.commands).toEqual([]);
  });

  test('the finger that remains after a pinch paints nothing', () => {
    const driver = new TouchDriver({ tool: 'paint' }).pressPointer(200, 300).pressPointer(300, 300, 1);

    driver.liftPointer(0).movePointer(250, 250, 1).liftPointer(1);

    expect(driver.commands).toEqual([]);
  });

  test('a stroke after a pinch paints', () => {
    const driver = new TouchDriver({ tool: 'paint' })
      .pressPointer(200, 300)
      .pressPointer(300, 300, 1)
      .liftPointer(0)
      .liftPointer(1);

    driver.pressPointer(125, 135).movePointer(165, 135).liftPointer();

    expect(driver.commands).toEqual([FIVE_CELL_STROKE]);
  });

  test('two fingers pan without zooming when their distance changes slightly', () => {
    const driver = new TouchDriver({ tool: 'paint' }).pressPointer(200, 300).pressPointer(300, 300, 1);

    driver.movePointer(198, 200, 0).movePointer(302, 200, 1);

    expect(driver.viewport).toEqual({ x: 100, y: 0, cellSize: 10 });
  });

  test('a pinch zooms about the point between the fingers', () => {
    const driver = new TouchDriver({ tool: 'paint' }).pressPointer(200, 300).pressPointer(300, 300, 1);

    driver.movePointer(142, 300, 0).movePointer(358, 300, 1);

    expect(driver.viewport).toEqual({ x: -50, y: -100, cellSize: 20 });
  });

  test('a cancelled finger stroke paints nothing', () => {
    const driver = new TouchDriver({ tool: 'paint' })
      .pressPointer(125, 135)
      .movePointer(165, 135)
      .cancelPointers();

    expect(driver.commands).toEqual([]);
  });

  test('a stylus stroke ignores other touches', () => {
    const driver = new TouchDriver({ tool: 'paint' }, 'stylus').pressPointer(125, 135);

    driver
      .pressPointer(300, 400, 1)
      .movePointer(280, 380, 1)
      .movePointer(165, 135)
      .liftPointer()
      .liftPointer(1);

    expect(driver.commands).toEqual([FIVE_CELL_STROKE]);
    expect(driver.viewport).toEqual(TEST_VIEWPORT);
  });

  test('a cancelled stylus stroke keeps what it painted', () => {
    const driver = new TouchDriver({ tool: 'paint' }, 'stylus')
      .pressPointer(125, 135)
      .movePointer(165, 135)
      .cancelPointers();

    expect(driver.commands).toEqual([FIVE_CELL_STROKE]);
  });

  test('a finger pans when only the stylus paints', () => {
    const driver = new TouchDriver({ tool: 'paint', isStylusOnly: true })
      .pressPointer(300, 300)
      .movePointer(300, 250)
      .liftPointer();

    expect(driver.viewport.y).toBe(50);
    expect(driver.commands).toEqual([]);
  });

  test('a finger tap paints nothing when only the stylus paints', () => {
    const driver = new TouchDriver({ tool: 'paint', isStylusOnly: true })
      .pressPointer(300, 300)
      .liftPointer();

    expect(driver.commands).toEqual([]);
  });
});

describe('Select mode', () => {
  /** From the point (200, 200) to (300, 300). */
  const selection = createRegion(10, 10, 10, 10);

  test('a drag up and to the left selects the rectangle between its ends', () => {
    const driver = new TouchDriver({}).pressPointer(195, 185).movePointer(155, 165).liftPointer();

    expect(driver.scene.selection).toEqual(createRegion(6, 5, 3, 5));
  });

  test('a drag past the chart stops at its edge', () => {
    const driver = new TouchDriver({ grid: { ...TEST_GRID, width: 8 } })
      .pressPointer(155, 165)
      .movePointer(300, 165);

    expect(driver.scene.selection).toEqual(createRegion(6, 5, 1, 3));
  });

  test('a move within one cell sends no command', () => {
    const driver = new TouchDriver({})
      .pressPointer(155, 165)
      .movePointer(192, 165)
      .movePointer(198, 165)
      .liftPointer();

    expect(driver.commands).toHaveLength(1);
  });

  test('a handle moves its corner by the distance dragged', () => {
    const driver = new TouchDriver({ selection }).pressPointer(312, 312).movePointer(332, 282);

    expect(driver.scene.selection).toEqual(createRegion(10, 10, 7, 12));
  });

  test('a tap outside the selection clears it', () => {
    expect(new TouchDriver({ selection }).pressPointer(150, 250).liftPointer().scene.selection).toBeNull();
  });

  test('a tap in the wrapped part of the selection keeps it', () => {
    const driver = new TouchDriver({ selection: createRegion(98, 10, 5, 10) });

    expect(driver.pressPointer(250, 115).liftPointer().commands).toEqual([]);
  });

  test('a tap with no selection selects one cell', () => {
    expect(new TouchDriver({}).pressPointer(125, 135).liftPointer().scene.selection).toEqual(
      createRegion(3, 2, 1, 1),
    );
  });

  test('a pointer resting at the bottom edge scrolls and extends the selection', () => {
    const driver = new TouchDriver({}).pressPointer(255, 305).movePointer(255, 500);

    driver.sendEvent({ type: 'frame', elapsedMs: 100 });

    expect(driver.viewport.y).toBe(40);
    expect(driver.scene.selection).toEqual(createRegion(20, 15, 27, 1));
  });

  describe('with a floating duplicate', () => {
    /** From the point (200, 300) to (300, 400). */
    const pastePosition = { rowIndex: 20, columnIndex: 10 };

    test('a tap moves its top left cell there', () => {
      const driver = new TouchDriver({ selection, pastePosition }).pressPointer(125, 135).liftPointer();

      expect(driver.scene.pastePosition).toEqual({ rowIndex: 3, columnIndex: 2 });
    });

    test('a drag on it moves it by the distance dragged', () => {
      const driver = new TouchDriver({ selection, pastePosition })
        .pressPointer(250, 350)
        .movePointer(280, 330);

      expect(driver.scene.pastePosition).toEqual({ rowIndex: 18, columnIndex: 13 });
    });

    test('a drag off the chart leaves one cell on it', () => {
      const driver = new TouchDriver({ selection, pastePosition }).pressPointer(250, 350).movePointer(0, 0);

      expect(driver.scene.pastePosition).toEqual({ rowIndex: -9, columnIndex: -9 });
    });

    test('a drag elsewhere pans', () => {
      const driver = new TouchDriver({ selection, pastePosition })
        .pressPointer(150, 250)
        .movePointer(150, 200);

      expect(driver.viewport.y).toBe(50);
      expect(driver.commands).toEqual([]);
    });
  });
});

describe('headers', () => {
  test('a tap targets its line', () => {
    const driver = new TouchDriver({ tool: 'paint' }).pressPointer(125, 50).liftPointer();

    expect(driver.commands).toEqual([
      { type: 'pressHeader', axis: 'column', range: { startIndex: 2, endIndex: 3 } },
    ]);
  });

  test('a tap within the selected rows targets all of them', () => {
    const driver = new TouchDriver({ selection: createRegion(2, 0, 3, 100) })
      .pressPointer(50, 135)
      .liftPointer();

    expect(driver.commands).toEqual([
      { type: 'pressHeader', axis: 'row', range: { startIndex: 2, endIndex: 5 } },
    ]);
  });

  test('a drag along the row header selects whole rows in any mode', () => {
    const driver = new TouchDriver({ tool: 'paint' })
      .pressPointer(50, 125)
      .movePointer(50, 145)
      .liftPointer();

    expect(driver.commands).toEqual([{ type: 'select', selection: createRegion(2, 0, 3, 100) }]);
  });

  test('a drag along the column header selects whole columns', () => {
    const driver = new TouchDriver({}).pressPointer(165, 50).movePointer(135, 50);

    expect(driver.scene.selection).toEqual(createRegion(0, 3, 100, 4));
  });
});

describe('a locked chart', () => {
  test('ignores taps on cells and headers', () => {
    const driver = new TouchDriver({ tool: 'none' })
      .pressPointer(125, 135)
      .liftPointer()
      .pressPointer(50, 135)
      .liftPointer();

    expect(driver.commands).toEqual([]);
  });

  test('pans with one finger', () => {
    expect(new TouchDriver({ tool: 'none' }).pressPointer(300, 300).movePointer(300, 250).viewport.y).toBe(
      50,
    );
  });
});
