import type { CDPSession, Locator, Page } from '@playwright/test';

export interface Point {
  x: number;
  y: number;
}

export async function getCenter(locator: Locator): Promise<Point> {
  const box = await locator.boundingBox();
  if (!box) throw new Error(`locator ${locator} is not visible`);
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 };
}

/** Real touch input with any number of pointers. Each method takes one point per pointer. */
export class TouchGesture {
  private constructor(
    private readonly session: CDPSession,
    private points: Point[],
  ) {}

  static async startGesture(page: Page, points: Point[]): Promise<TouchGesture> {
    const gesture = new TouchGesture(await page.context().newCDPSession(page), points);
    await gesture.dispatchEvent('touchStart', points);
    return gesture;
  }

  async movePointers(targetPoints: Point[], stepCount = 8): Promise<void> {
    for (let step = 1; step <= stepCount; step++) {
      const ratio = step / stepCount;
      const points = this.points.map(({ x, y }, index) => ({
        x: x + (targetPoints[index].x - x) * ratio,
        y: y + (targetPoints[index].y - y) * ratio,
      }));
      await this.dispatchEvent('touchMove', points);
    }
    this.points = targetPoints;
  }

  async releasePointers(): Promise<void> {
    await this.dispatchEvent('touchEnd', []);
  }

  private async dispatchEvent(type: 'touchStart' | 'touchMove' | 'touchEnd', points: Point[]): Promise<void> {
    await this.session.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: points.map((point, id) => ({ ...point, id })),
    });
  }
}
