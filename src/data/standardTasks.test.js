import { getStandardTasks } from './standardTasks';

test.each(['en', 'de'])('gives every task a distinct name in language %s', (language) => {
  const tasks = getStandardTasks(language);

  expect(new Set(tasks.map((task) => task.name).filter(Boolean)).size).toBe(tasks.length);
});
