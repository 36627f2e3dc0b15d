/** Uses the Markdown that models commonly write, so that the preview shows how each part renders. */
export const SAMPLE_REPLY = `**Sample answer** from the preview, not from an AI.

### A sample afternoon

1. **Sample Market** for lunch
2. **Sample Museum** for an hour or two
   - Closed on *sample* holidays
3. **Sample Park** at sunset

| Transport | Time | Fare |
| --- | --- | ---: |
| Metro | 20 min | 2.50 |
| Taxi | 15 min | 18.00 |

> Sample tip: buy a \`DAY-PASS\` first.

\`\`\`
Sample Station > Sample Market > Sample Museum > Sample Park
\`\`\`

See the [sample timetable](https://example.com/timetable) or https://example.com/sample/a-very-long-address-that-has-to-wrap-inside-the-reply?line=sample`;
