/** The plot area in points. Its origin is the top left corner. */
export interface ChartSize {
  width: number;
  height: number;
}
