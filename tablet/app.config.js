export default {
  name: 'Gym Station',
  slug: 'gym-station',
  experiments: { baseUrl: '/tablet' },
  web: { bundler: 'metro', output: 'single' },
};
