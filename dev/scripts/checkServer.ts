/** Lints and type-checks the Python code, and fails on a model change without a migration. */
import { runCommand, runPython } from './python';

const RUFF_ARGUMENTS = ['--config', 'pyproject.toml', '.', '../dev', '../benchmarks'];

runCommand(() => {
  runPython(['-m', 'ruff', 'check', ...RUFF_ARGUMENTS]);
  runPython(['-m', 'ruff', 'format', '--check', ...RUFF_ARGUMENTS]);
  runPython(['-m', 'mypy', '.']);
  runPython(['manage.py', 'makemigrations', '--check', '--dry-run'], {
    DATABASE_URL: 'postgres:///postgres',
  });
});
