// Preloaded into a server process with --import.
process.on('SIGUSR2', () => console.log('peakMemoryBytes', process.resourceUsage().maxRSS * 1_024));
