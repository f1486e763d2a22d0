export const DEMO_ARTICLES = [
  {
    ageDays: 1,
    title: 'Five checks before heavy rain',
    body: `A flood brings branches, silt and power cuts along with the water. Walk the site while it is still dry and light.

1. Clear the trash rack and carry the debris away from the bank.
2. Run each spillway and flushing gate through its travel, by motor and by hand.
3. Test the powerhouse sump pump and its float switch.
4. Check the station battery, which must close the valves when the grid fails.
5. Compare the level in the app with the staff gauge.

Agree beforehand on the level at which you stop the units. Keep off the weir and the intake deck once the water rises.`,
  },
  {
    ageDays: 4,
    title: 'What a rising bearing temperature tells you',
    body: `A bearing’s trend says more than a single reading. Compare temperatures at the same output and in similar weather.

A slow rise over weeks often points to ageing oil, a fouled cooler or a shift in alignment. A rise within minutes suggests lost oil or cooling water: stop the unit and call for service.

Set a warning a few degrees above the normal full-load temperature, and keep the manufacturer’s trip limit in the station’s own controller.`,
  },
  {
    ageDays: 9,
    title: 'Getting more energy from low flow',
    body: `Most Francis and fixed-blade turbines lose efficiency quickly at part load. In the dry season, one unit near its best point usually makes more energy than two that share the same water.

Keep the level high too. At a head of 20 m, each 0.2 m lost to a low reservoir or a clogged rack costs about 1 % of the energy.

Always leave the minimum river flow that your permit requires.`,
  },
  {
    ageDays: 16,
    title: 'A lockout in the app is only the first step',
    body: `Locking a unit out in the app blocks remote starts, including those of schedules and automatic modes. It does not make the machine safe to touch.

Before work begins, close and secure the inlet valve, open and lock the breaker, release stored pressure and prove that the circuit is dead. Each person fits their own lock and removes it themselves.

Follow your site’s isolation procedure wherever it asks for more.`,
  },
];
