import type { MatrixSize } from "../../../src/models/Matrix";
import { formatPathCells, getPointer, parseCells } from "../../helpers/editorState";
import type { Preview } from "./preview";

/** The editor screen in the browser preview. Cell coordinates assume that it is not zoomed. */
class EditorPage {
  constructor(
    private readonly preview: Preview,
    private readonly size: MatrixSize = 25,
  ) {}

  get canvas() {
    const name = `Drawing grid, ${this.size} by ${this.size} dots`;
    return this.preview.app.getByRole("img", { name });
  }

  getThumbnail(frameNumber: number) {
    return this.preview.app.getByRole("radio", { name: `Frame ${frameNumber}`, exact: true });
  }

  /** From Home, opens the drawing with this name, or else a new one. */
  async openDrawing(name?: string) {
    await this.preview.pressRow("Studio");
    await (name ? this.preview.pressRow(name) : this.preview.pressButton("New drawing"));
    await this.canvas.waitFor();
  }

  /** Drags the mouse through `cells`, which are "x,y" pairs. */
  async drawStroke(cells: string) {
    const { mouse } = this.preview.page;
    const [start, ...points] = await this.getPagePoints(cells);
    await mouse.move(start.x, start.y);
    await mouse.down();
    for (const { x, y } of points) await mouse.move(x, y);
    await mouse.up();
  }

  /** Touches the canvas with one finger, then a second, and spreads them to 2.5 times their distance. */
  async pinchOpen() {
    const [first, second, ...endPoints] = await this.getPagePoints("10,12 14,12 7,12 17,12");
    const session = await this.preview.page.context().newCDPSession(this.preview.page);
    const events = [
      ["touchStart", [first]],
      ["touchStart", [first, second]],
      ["touchMove", endPoints],
      ["touchEnd", []],
    ] as const;
    for (const [type, points] of events) {
      const touchPoints = points.map((point, id) => ({ ...point, id }));
      await session.send("Input.dispatchTouchEvent", { type, touchPoints });
    }
  }

  /** The cells that the canvas shows in the full shade, as "x,y" pairs in row order. */
  async readFullCells() {
    const pathData = await this.canvas
      .locator('path[fill="rgb(255,255,255)"]')
      .evaluateAll((paths) => paths.map((path) => path.getAttribute("d")).join(""));
    return formatPathCells(pathData);
  }

  private async getPagePoints(cells: string) {
    // Hovering waits until the canvas has stopped moving and nothing covers it.
    await this.canvas.hover();
    const box = await this.canvas.locator("circle").boundingBox();
    return parseCells(cells).map((cell) => {
      const { x, y } = getPointer(this.size, cell);
      return { x: box.x + (x + 0.5) * box.width, y: box.y + (y + 0.5) * box.height };
    });
  }
}

export async function openEditor(
  preview: Preview,
  { name, size }: { name?: string; size?: MatrixSize } = {},
) {
  const editor = new EditorPage(preview, size);
  await editor.openDrawing(name);
  return editor;
}

export async function saveNewDrawing(preview: Preview, name: string) {
  await preview.pressButton("Save drawing");
  await preview.app.getByLabel("Name", { exact: true }).fill(name);
  await preview.pressButton("Save");
  await preview.getText("Drawing saved").waitFor();
}
