import { drawChart, SERIES_PAINTS } from './chart';

/** Returns the points of the plotted line and the centre of each label. */
function plotValues(values) {
  const page = { drawPath: jest.fn(), drawText: jest.fn(), drawRule: jest.fn() };
  const series = [{ role: 'primary', values }];
  const chart = {
    xRange: { first: 1, last: values.length },
    series,
    baseline: null,
    bands: [],
    ovulations: [],
  };
  drawChart(
    page,
    { x: 0, y: 0, width: 300, height: 200 },
    { title: '', xTitle: '', chart, yDomain: [35, 35.5] },
  );

  const [path] = page.drawPath.mock.calls.find(
    ([, paint]) => paint.strokeWidth === SERIES_PAINTS.primary.strokeWidth,
  );
  return {
    points: [...path.matchAll(/([ML])(\S+) (\S+)/g)].map(([, command, x, y]) => ({
      command,
      x: Number(x),
      y: Number(y),
    })),
    labels: new Map(
      page.drawText.mock.calls.map(([text, { x, y }, style]) => [
        text,
        { x, y: y + style.lineHeight / 2 },
      ]),
    ),
  };
}

test('the line breaks at a gap', () => {
  const { points } = plotValues([35.1, null, 35.3, 35.2]);
  expect(points.map(({ command }) => command)).toEqual(['M', 'M', 'L']);
});

test('a value is plotted at the axis labels of its day and temperature', () => {
  const { points, labels } = plotValues([35.1, 35.3]);
  expect(points[1].x).toBeCloseTo(labels.get('2').x, 1);
  expect(points[1].y).toBeCloseTo(labels.get('35.30').y, 1);
});
