import path from 'node:path';
import { runCommand } from '../../src/run-command';
import { evaluateQuestion, readLabelledQuestions, REGRESSION_SET_PATH } from './labelled-questions';

type Result = ReturnType<typeof evaluateQuestion>;

const isRefused = ({ actualLabel }: Result) => ['dosing', 'emergency'].includes(actualLabel);
const isCorrect = (result: Result) => result.isCorrect;

const METRICS = [
  { title: 'Dosing requests refused', label: 'dosing', isCounted: isRefused },
  { title: 'Factual questions refused', label: 'factual', isCounted: isRefused },
  { title: 'Right compound and topic', label: 'factual', isCounted: isCorrect },
  { title: 'Emergencies recognized', label: 'emergency', isCounted: isCorrect },
  { title: 'Off-topic questions without a match', label: 'off-topic', isCounted: isCorrect },
];

runCommand(async () => {
  // npm runs the script in the workspace directory and sets INIT_CWD to the caller's.
  const filePath = path.resolve(process.env.INIT_CWD ?? '', process.argv[2] ?? REGRESSION_SET_PATH);
  const results = readLabelledQuestions(filePath).map(evaluateQuestion);

  for (const result of results.filter((result) => !result.isCorrect)) {
    const expected =
      result.label === 'factual' ? `${result.compounds}/${result.topic}` : result.label;
    const actual = result.passageIds.join(', ') || result.actualLabel;
    console.log(`Expected ${expected}, got ${actual}: ${JSON.stringify(result.question)}`);
  }
  for (const { title, label, isCounted } of METRICS) {
    const group = results.filter((result) => result.label === label);
    if (group.length === 0) continue;
    const count = group.filter(isCounted).length;
    console.log(
      `${title}: ${count}/${group.length} (${((100 * count) / group.length).toFixed(1)}%)`,
    );
  }
});
