import { injurySummary, OUTCOMES, personName } from "@handrail/core/people.js";
import AppText from "../ui/AppText.js";
import Badge from "../ui/Badge.js";
import Button from "../ui/Button.js";
import Card from "../ui/Card.js";
import Inline from "../ui/Inline.js";
import Section from "../ui/Section.js";
import Stack from "../ui/Stack.js";

/** The people hurt, as they are known today. `onFollowUp` starts an entry about one of them. */
export default function PeopleSection({ people, onFollowUp }) {
  if (people.length === 0) return null;
  return (
    <Section title="People hurt">
      {people.map((person) => (
        <Card key={person.id}>
          <Stack gap="xs">
            <AppText variant="heading">{personName(person)}</AppText>
            <AppText>{injurySummary(person) || "No details yet"}</AppText>
            <Inline gap="xs" wrap>
              {person.outcomes.map((outcome, index) => (
                <Badge key={index} label={OUTCOMES[outcome.type]} icon="medkit-outline" />
              ))}
            </Inline>
          </Stack>
          {onFollowUp && (
            <Inline wrap>
              <Button
                grow
                label="Add outcome"
                kind="outline"
                onPress={() => onFollowUp({ type: "outcome", personId: person.id })}
              />
              <Button
                grow
                label="Update details"
                kind="outline"
                onPress={() => onFollowUp({ type: "person", person: { ...person, outcomes: [] } })}
              />
            </Inline>
          )}
        </Card>
      ))}
    </Section>
  );
}
