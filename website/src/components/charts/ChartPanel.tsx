import { useState, type ComponentType } from 'react';
import { useTexts } from '../../contexts/TextsContext';
import { Panel } from '../ui';
import styles from './ChartPanel.module.css';
import type { Datum, SeriesProps } from './series';

interface ChartPanelProps<Row extends Datum> extends SeriesProps<Row> {
  chart: ComponentType<SeriesProps<Row>>;
  title: string;
  columns: readonly [label: string, value: string];
  note?: string;
  /** Stands in for a chart whose values are all zero. */
  whenEmpty?: string;
  wide?: boolean;
}

/** A chart, and the same figures as a table for those who cannot see it or want them exactly. */
export function ChartPanel<Row extends Datum>({
  chart: Chart,
  title,
  columns,
  note,
  whenEmpty,
  wide,
  rows,
  format,
}: ChartPanelProps<Row>) {
  const { t } = useTexts();
  const [tableOpen, setTableOpen] = useState(false);
  if (rows.length === 0) return null;
  if (whenEmpty && rows.every((row) => row.value === 0))
    return <Panel title={title} notes={[whenEmpty]} />;
  return (
    <Panel title={title} wide={wide} notes={[note]}>
      <div aria-hidden className={styles.chart}>
        <Chart rows={rows} format={format} />
      </div>
      <details
        className={styles.alternative}
        onToggle={(event) => setTableOpen(event.currentTarget.open)}
      >
        <summary>{t('progress.asTable')}</summary>
        {tableOpen && (
          <table aria-label={title}>
            <thead>
              <tr>
                {columns.map((column) => (
                  <th key={column} scope="col">
                    {column}
                  </th>
                ))}
              </tr>
            </thead>
            <tbody>
              {rows.map((row, index) => (
                <tr key={index}>
                  <th scope="row">{row.label}</th>
                  <td>{format(row.value)}</td>
                </tr>
              ))}
            </tbody>
          </table>
        )}
      </details>
    </Panel>
  );
}
