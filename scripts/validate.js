import { parseDirectoryArgument } from './accuracy/directoryArgument';
import { listExceededLimits, summarizeErrors } from './accuracy/errorSummary';
import {
  simulateEpaCycles,
  simulateMeasuredTrips,
  simulateRoadTests,
  simulateSumoCycles,
} from './accuracy/validationCases';
import { runCommand } from './runCommand';

const CHECKS = [
  {
    title: 'EPA cycles',
    simulateCases: simulateEpaCycles,
    limits: { meanAbsolutePct: 2, biasPct: 4 },
  },
  {
    title: 'Road tests',
    simulateCases: simulateRoadTests,
    limits: { meanAbsolutePct: 5.5, biasPct: 4 },
  },
  {
    title: 'Measured trips',
    simulateCases: simulateMeasuredTrips,
    limits: { meanAbsolutePct: 12.5, biasPct: 4 },
  },
  {
    title: 'Eclipse SUMO',
    simulateCases: simulateSumoCycles,
    limits: { worstPct: 1 },
  },
];

function formatSignedPct(valuePct) {
  return `${valuePct < 0 ? '' : '+'}${valuePct.toFixed(2)}%`;
}

function formatSummary({ meanAbsolutePct, biasPct, worstPct, worstLabel }) {
  return [
    `mean absolute error ${meanAbsolutePct.toFixed(2)}%`,
    `bias ${formatSignedPct(biasPct)}`,
    `worst ${formatSignedPct(worstPct)} (${worstLabel})`,
  ].join(', ');
}

runCommand(() => {
  const dataDirectory = parseDirectoryArgument(
    'npm run validate -- DATA_DIRECTORY',
  );
  const failures = [];
  for (const { title, simulateCases, limits } of CHECKS) {
    const cases = simulateCases(dataDirectory);
    const summary = summarizeErrors(cases);
    console.log(`${title} (n = ${cases.length}): ${formatSummary(summary)}`);
    failures.push(
      ...listExceededLimits(summary, limits).map(text => `${title} ${text}`),
    );
  }
  if (failures.length > 0) {
    throw new Error(`Accuracy targets missed: ${failures.join('; ')}`);
  }
});
