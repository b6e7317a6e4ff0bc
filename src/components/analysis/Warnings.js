import { Notice } from '../Notice';
import { Calculation } from './Calculation';
import { CitedBlock, Remark } from './CitedBlock';

export function ConsistencyWarning({ title, text, calculation, limit }) {
  return (
    <Notice testID="consistency-warning" tone="warning" title={title} text={text}>
      <Calculation {...calculation} />
      <Remark {...limit} />
    </Notice>
  );
}

export function SampleWarning({ text, citation }) {
  return (
    <Notice tone="warning" text={text}>
      {citation && <CitedBlock citation={citation} />}
    </Notice>
  );
}
