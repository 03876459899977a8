import config from '../app.json' with {type: 'json'};

// The other fields configure the native projects, with paths relative to the repository root.
const {name, slug, version, scheme, platforms, web} = config.expo;

export default {name, slug, version, scheme, platforms, web};
