import pytest

from tests.assistant.grammar.support import format_start, parse_draft, parse_drafts


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("could you please create a new event called Kickoff for March 3rd at 10 a.m.", "Kickoff"),
        ("would you mind adding a haircut for saturday at 10", "Haircut"),
        ("I've got a flight to Boston on Friday, add that to my calendar", "Flight to Boston"),
        ("My sister's wedding is on June 12th. Put it in the calendar", "Sister's wedding"),
        ("Vet visit on March 9th, create an event for it", "Vet visit"),
        ("open my calendar and add lunch with mike on thursday", "Lunch with mike"),
        ("mark my calendar for jim's graduation on may twenty first", "Jim's graduation"),
        ("pencil in lunch with Greg for next Tuesday", "Lunch with Greg"),
        ("block off 2-4pm tomorrow for deep work", "Deep work"),
        ("get jury duty on my calendar for march 1", "Jury duty"),
        ("Schedule a 30 minute call with Bob tomorrow at 11", "Call with Bob"),
        ("set up a 1:1 with Dana on Friday at 14:00", "1:1 with Dana"),
        ("schedule a one on one with Raj on the 20th", "One on one with Raj"),
        ("Add an event titled 'Friday Night Lights' on Saturday", "Friday Night Lights"),
        ("there's a PTA meeting on Thursday at 6 pm", "PTA meeting"),
        ("Jan 28 2pm - budget review", "Budget review"),
        ("book club on Thursday at 7pm", "Book club"),
        ("meet Joe at 221 Baker Street at 5", "Meet Joe at 221 Baker Street"),
        ("Set a meeting for the 2nd at 2 on the 2nd floor", "Meeting on the 2nd floor"),
        ("add dinner for two at 8 on friday", "Dinner for two"),
        ("coffee with May on friday at 10", "Coffee with May"),
        ("walk in the sun tomorrow at 4", "Walk in the sun"),
        ("iPhone repair tomorrow at 4", "iPhone repair"),
        ("Ужин 🎉 tomorrow at 7pm", "Ужин 🎉"),
        ("let's play chess on Friday at 6", "Play chess"),
        ("traffic court on Friday at 9", "Traffic court"),
        ("picnic tomorrow at 3pm Central Park", "Picnic Central Park"),
        ("add an event for tomorrow", "Event"),
        ("Lena is over for tea tomorrow at 4", "Lena is over for tea"),
        ("add one event for the 20th choir rehearsal", "Choir rehearsal"),
        ("mark Friday on my calendar as a day off", "Day off"),
        ("I'm booked for a scan on Friday at 3", "Scan"),
        ("find us 30 minutes tomorrow at 2 for a retro", "Retro"),
        ("are you able to book squash for Friday at 6", "Squash"),
        ("clear some time for reading tomorrow at 4", "Reading"),
        ("squeeze in a swim on Friday at 7am", "Swim"),
        ("I want a meeting set up with Lena tomorrow at 10", "Meeting with Lena"),
        ("set a birthday reminder for Lena on March 3", "Birthday for Lena"),
        ("tell my calendar I have choir on Friday at 6", "Choir"),
        ("I don't want to miss the eclipse on Friday at 2pm", "Eclipse"),
        ("Lena's gig is on Friday at 8pm, save the date", "Lena's gig"),
        ("add uh squash tomorrow at like six", "Squash"),
    ],
)
def test_event_title(text, expected):
    draft = parse_draft(text)

    assert (draft.kind, draft.title) == ("event", expected)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("add schedule boiler service to my tasks", "Schedule boiler service"),
        ("Buy stamps", "Buy stamps"),
        ("throw out the old rug on Friday", "Throw out the old rug"),
        ("remind me to plan our 25th", "Plan our 25th"),
        ("set me up a reminder to stretch", "Stretch"),
        ("remind me to buy a gift for the 40th birthday", "Buy a gift for the 40th birthday"),
        ("on my to do list I want ironing added", "Ironing"),
        ("to do list add ironing", "Ironing"),
        ("put ironing at the top of my list", "Ironing"),
        ("give me an alert at 6pm to stretch", "Stretch"),
        ("can you remember that I have ironing tomorrow", "Ironing"),
        ("make sure I'm reminded to stretch later on", "Stretch"),
        ("set a reminder for the 20th saying stretch", "Stretch"),
        ("remind me in 20 to stretch", "Stretch"),
        ("my list needs descale kettle added to it", "Descale kettle"),
        ("update my to do list with descale kettle", "Descale kettle"),
        ("another thing for my list: descale kettle", "Descale kettle"),
        ("can you write descale kettle on my list", "Descale kettle"),
        ("put ironing on there too", "Ironing"),
        ("need a reminder to descale the kettle", "Descale the kettle"),
        ("ping me at 5 to put the bread in", "Put the bread in"),
        ("remind me in an hour's time to stretch", "Stretch"),
        ("remind me first thing Friday to stretch", "Stretch"),
        ("add buy milk to my to-do list", "Buy milk"),
        ("to do list: add mow lawn", "Mow lawn"),
        ("on my list of things to do add clean the bathroom", "Clean the bathroom"),
        ("can vacuuming be added to my to-do list", "Vacuuming"),
        ("cleaning the gutters needs to go on my to do list", "Cleaning the gutters"),
        ("create a task named write report due next friday", "Write report"),
        ("don't let me forget to call the bank", "Call the bank"),
        ("i'd like to be reminded to take my pills at 8 in the morning", "Take my pills"),
        ("help me remember to get gas tomorrow", "Get gas"),
        ("I need to pick up the kids at 3:15", "Pick up the kids"),
        ("remind me to cancel the gym on the 30th", "Cancel the gym"),
        ("remind me to book a table for 4 on friday", "Book a table for 4"),
        ("remind me to check the weather tomorrow at 7 am", "Check the weather"),
        ("remind me to ask what time the store opens", "Ask what time the store opens"),
        ("remind me friday to call mom and dad", "Call mom and dad"),
        ("read chapter 3 tonight", "Read chapter 3"),
        ("send the weekly report by Friday", "Send the weekly report"),
        ("prepare for Friday's review tomorrow", "Prepare for Friday's review"),
        ("buy a gift for Christmas tomorrow", "Buy a gift for Christmas"),
    ],
)
def test_task_title(text, expected):
    draft = parse_draft(text)

    assert (draft.kind, draft.title) == ("task", expected)


def test_long_title_is_cut_at_the_limit():
    assert len(parse_draft(f"add task {'word ' * 100}").title) <= 200


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("add a high priority task to call the plumber", "high"),
        ("todo: call the plumber, urgent", "high"),
        ("call the plumber tomorrow !high", "high"),
        ("remind me to call the plumber, low priority", "low"),
    ],
)
def test_priority(text, expected):
    draft = parse_draft(text)

    assert (draft.title, draft.priority) == ("Call the plumber", expected)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        (
            "gym tomorrow at 7am and lunch with Tom and Ann at 1",
            ["Gym 01-13 07:00", "Lunch with Tom and Ann 01-13 13:00"],
        ),
        (
            "Dentist on Thursday at 3, haircut on Friday at 10",
            ["Dentist 01-14 15:00", "Haircut 01-15 10:00"],
        ),
        ("call Bo at 2 then swim at 6 on Friday", ["Call Bo 01-15 14:00", "Swim 01-15 18:00"]),
        ("pay rent today\nrenew passport on Friday", ["Pay rent 01-12", "Renew passport 01-15"]),
        ("meeting tomorrow between 2pm and 4pm with Tom", ["Meeting with Tom 01-13 14:00"]),
        ("physio Thursday at 3 and Friday at 4", ["Physio 01-14 15:00", "Physio 01-15 16:00"]),
        ("gym every Monday and Thursday at 6pm with Tom", ["Gym with Tom 01-14 18:00"]),
        ("pay rent on Thursday and Friday call Bo", ["Pay rent 01-14", "Call Bo 01-15"]),
        ("lunch and a walk with Ann tomorrow, at noon", ["Lunch and a walk with Ann 01-13 12:00"]),
    ],
)
def test_message_is_split_only_between_items(text, expected):
    assert [f"{draft.title} {format_start(draft)}" for draft in parse_drafts(text)] == expected


def test_list_gives_a_task_for_each_entry():
    drafts = parse_drafts("add milk, eggs and bread to my shopping list")

    assert [draft.title for draft in drafts] == ["Milk", "Eggs", "Bread"]
