const { withGradleProperties } = require('expo/config-plugins');

const KEY = 'AsyncStorage_db_size_in_MB';

/** Android gives AsyncStorage 6 MB unless told otherwise, which a full collection with queued edits passes. */
module.exports = (config) =>
  withGradleProperties(config, (project) => {
    project.modResults = [
      ...project.modResults.filter(({ key }) => key !== KEY),
      { type: 'property', key: KEY, value: '64' },
    ];
    return project;
  });
