/** Maps a pixel position to a value, from an axis's [position, value] ticks. */
function createAxisReader(ticks) {
  const [firstPosition, firstValue] = ticks[0];
  const [lastPosition, lastValue] = ticks.at(-1);
  const slope = (lastValue - firstValue) / (lastPosition - firstPosition);
  return (position) => Number((firstValue + (position - firstPosition) * slope).toFixed(2));
}

/**
 * Resolves to the [cycle day, value] of each drawn dot, measured against the drawn axes.
 * `seriesKey` is the series' role and its index in the chart.
 */
export async function readPlottedPoints(phone, seriesKey = 'primary-0') {
  const { xTicks, yTicks, dots } = await phone.chart.evaluate((chart, key) => {
    const selectAll = (selector, root = chart) => [...root.querySelectorAll(selector)];
    const readNumber = (element, attribute) => Number(element.getAttribute(attribute));
    const yLabels = selectAll('[data-testid="chart-layer.axes"] text');
    return {
      xTicks: selectAll('text[text-anchor="middle"]', chart.parentElement).map((label) => [
        readNumber(label, 'x'),
        Number(label.textContent),
      ]),
      yTicks: selectAll('[data-testid="chart-layer.grid"] line').map((line, index) => [
        readNumber(line, 'y1'),
        Number(yLabels[index].textContent),
      ]),
      dots: selectAll(`[data-testid="chart-layer.markers"] [data-testid^="line-dot.${key}."]`).map(
        (dot) => [readNumber(dot, 'cx'), readNumber(dot, 'cy')],
      ),
    };
  }, seriesKey);
  if (xTicks.length === 0) return [];
  const [readX, readY] = [xTicks, yTicks].map(createAxisReader);
  return dots.map(([x, y]) => [readX(x), readY(y)]);
}

/** The number of unconnected pieces in the nightly line, which is drawn last. */
export async function countLineSegments(phone) {
  const path = phone.chart.getByTestId('chart-layer.data').locator('path').last();
  return (await path.getAttribute('d')).match(/M/g).length;
}
