import analysis from './analysis';
import analytes from './analytes';
import anionGap from './anionGap';
import capture from './capture';
import caseList from './caseList';
import causes from './causes';
import common from './common';
import compensation from './compensation';
import delta from './delta';
import differentials from './differentials';
import examples from './examples';
import findings from './findings';
import formatReport from './formatReport';
import labels from './labels';
import limits from './limits';
import missing from './missing';
import onboarding from './onboarding';
import otherValues from './otherValues';
import primary from './primary';
import qr from './qr';
import review from './review';
import selfCheck from './selfCheck';
import series from './series';
import settings from './settings';
import slides from './slides';
import sources from './sources';
import speech from './speech';
import storage from './storage';

export default {
  analysis,
  analytes,
  anionGap,
  capture,
  caseList,
  causes,
  common,
  compensation,
  delta,
  differentials,
  examples,
  findings,
  formatReport,
  labels,
  limits,
  missing,
  onboarding,
  otherValues,
  primary,
  qr,
  review,
  selfCheck,
  series,
  settings,
  slides,
  sources,
  speech,
  storage,
};
