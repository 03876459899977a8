import config from '../app.json' with {type: 'json'};

export default config;
