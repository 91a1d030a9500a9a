/** Runs every Jest worker in the time zone that the expected values assume. */
module.exports = function setTimeZone() {
  process.env.TZ = 'Europe/Berlin';
};
