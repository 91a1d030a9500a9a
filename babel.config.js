// By default the React Compiler reads `record.id` during render if an event handler reads it, which throws on a screen
// whose record is missing. With this option it depends on `record` instead.
const reactCompilerOptions = { environment: { enableTreatFunctionDepsAsConditional: true } };

module.exports = { presets: [['babel-preset-expo', { 'react-compiler': reactCompilerOptions }]] };
